/**
 * What an entry point hands to the app.
 *
 * @typedef {object} Services
 * @property {{ apiUrl: string }} config
 * @property {typeof fetch} fetch
 * @property {typeof import('socket.io-client').io} io
 * @property {KeyValueStorage} storage
 * @property {KeyValueStorage} secureStorage Encrypted at rest.
 * @property {FileCache} fileCache
 * @property {Sharing} sharing
 * @property {Billing} [billing] Absent from a release, because nothing is sold.
 * @property {import('react').ComponentType} SkeletonPlaceholder
 * @property {import('react').ComponentType} WebView
 * @property {import('./inspectionInterfaces').PhotoService} photos
 * @property {import('react').ComponentType<import('./inspectionInterfaces').DatePickerProps>} DatePicker
 */

/**
 * @typedef {object} KeyValueStorage
 * @property {(key: string) => Promise<string | null>} getItem
 * @property {(key: string, value: string) => Promise<void>} setItem
 * @property {(key: string) => Promise<void>} removeItem
 */

/**
 * @typedef {object} FileCache
 * @property {(fileName: string, url: string) => Promise<string>} getFileUri Returns the local URI
 *   of `fileName`, after downloading it from `url` if it isn't cached.
 * @property {() => Promise<void>} clearFiles
 */

/**
 * @typedef {object} Sharing
 * @property {(text: string) => Promise<void>} shareText
 * @property {(file: { url: string, headers?: object, fileName: string, mimeType: string }) => Promise<void>} shareDownload
 *   Downloads `url` and opens the share sheet. A refusal rejects with an error that has `status`.
 */

/**
 * @typedef {object} Billing
 * @property {() => Promise<{ id: string, title: string, price: string }[]>} listProducts
 * @property {(productId: string) => Promise<void>} purchaseProduct
 * @property {() => Promise<string[]>} listPurchasedProductIds
 */

export {}
