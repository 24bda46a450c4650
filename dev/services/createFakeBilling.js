/** @returns {import('../../src/services/interfaces').Billing} An in-memory shop for `products`. */
export function createFakeBilling(products = []) {
  const purchasedIds = new Set()

  return {
    listProducts: async () => products,
    listPurchasedProductIds: async () => [...purchasedIds],
    async purchaseProduct(productId) {
      if (!products.some(({ id }) => id === productId)) throw new Error(`Unknown productId "${productId}".`)
      purchasedIds.add(productId)
    }
  }
}
