/**
 * Words a failed request for the user. It looks for `<keyPrefix>.<error code>`, then for
 * `common.errors.<error code>`, and otherwise gives the general message.
 */
export function describeError(t, error, keyPrefix = 'common.errors') {
  const keys = [`${keyPrefix}.${error.code}`, `common.errors.${error.code}`, 'common.errors.unexpected']
  const retryAfterMin = Math.ceil((error.values?.retryAfterSec ?? 60) / 60)
  return t(keys, { replace: { ...error.values, retryAfterMin } })
}
