import { useTranslation } from 'react-i18next'

import { useIsOnline } from '../../api/useConnection'
import { useDateFormat } from '../../tools/useDateFormat'
import { useDelayedFlag } from '../../tools/useDelayedFlag'
import { OfflineBar } from './OfflineBar'

// A refetch that finishes within this delay doesn't flash the bar.
const UPDATING_DELAY_MS = 1000

/** Says how old the data of `query` is while the app is offline, a refetch has failed or `isStale` is set. */
export function StaleDataBar({ query, isStale = false }) {
  const { t } = useTranslation()
  const { formatDateTime } = useDateFormat()
  const isOnline = useIsOnline()
  const isUpdating = useDelayedFlag(isStale, UPDATING_DELAY_MS)

  if (!query.dataUpdatedAt || query.error?.status === 404) return null
  const time = formatDateTime(query.dataUpdatedAt)
  if (!isOnline) return <OfflineBar message={t('common.stale.offline', { time })} />
  if (query.isError)
    return <OfflineBar icon="alert-circle-outline" message={t('common.stale.failed', { time })} />
  return isUpdating ? <OfflineBar icon="sync" message={t('common.stale.updating', { time })} /> : null
}
