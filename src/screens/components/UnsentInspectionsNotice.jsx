import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectUnsentInspectionCount } from '../../store/inspections'
import { Notice } from '../../ui'

/** Warns that ending the session erases the inspections that exist only on this phone. */
export function UnsentInspectionsNotice() {
  const { t } = useTranslation()
  const unsentCount = useSelector(selectUnsentInspectionCount)
  return unsentCount > 0 ? <Notice message={t('more.signOut.unsent', { count: unsentCount })} /> : null
}
