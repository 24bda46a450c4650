export { createErrorResponse } from './createFakeApi'
export { createMemoryStorage, createTestServices } from './createTestServices'
export * from './fixtures'
export { renderApp, stopApp } from './renderApp'
