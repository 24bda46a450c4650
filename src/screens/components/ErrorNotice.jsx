import { useTranslation } from 'react-i18next'

import { describeError } from '../../api/describeError'
import { Notice } from '../../ui'

/** Shows a failed request in the user's words, or nothing without an `error`. */
export function ErrorNotice({ error, keyPrefix, ...props }) {
  const { t } = useTranslation()
  if (!error) return null
  return <Notice tone="fire" icon="alert-circle" message={describeError(t, error, keyPrefix)} {...props} />
}
