import { createFakeBilling } from './createFakeBilling'

test('lists a purchased product', async () => {
  const billing = createFakeBilling([{ id: 'annual', title: 'Annual plan', price: '₩0' }])
  await billing.purchaseProduct('annual')
  expect(await billing.listPurchasedProductIds()).toEqual(['annual'])
})

test('refuses an unknown product', async () => {
  await expect(createFakeBilling().purchaseProduct('annual')).rejects.toThrow('Unknown productId "annual".')
})
