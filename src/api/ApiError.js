/** A refused or failed request. `status` is 0 when the server didn't answer. */
export class ApiError extends Error {
  constructor(status, { code, detail, ...values }) {
    super(detail)
    this.name = 'ApiError'
    this.status = status
    this.code = code
    this.values = values
  }

  get isNetworkError() {
    return this.status === 0
  }
}
