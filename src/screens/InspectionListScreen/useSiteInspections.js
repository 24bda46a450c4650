import { useMemo } from 'react'
import { useSelector } from 'react-redux'

import { listRecords } from '../../api/inspectionCache'
import { useInspections } from '../../api/inspections'
import { selectDrafts, selectPendingDeletionIds, selectQueue } from '../../store/inspections'
import { selectUser } from '../../store/session'
import { buildQueuedRecord, buildSentRecord } from '../components/inspections/records'

/** Returns the site's drafts, and its queued and sent `records` together, latest date first. */
export function useSiteInspections(siteId) {
  const query = useInspections(siteId)
  const user = useSelector(selectUser)
  const queue = useSelector(selectQueue)
  const drafts = useSelector(selectDrafts)
  const discardedIds = useSelector(selectPendingDeletionIds)
  // After removal from the site, only the user's own unsent work remains visible.
  const listData = query.error?.status === 404 ? undefined : query.data

  const records = useMemo(() => {
    const queuedRecords = Object.values(queue)
      .filter(({ content }) => content.siteId === siteId)
      .map((entry) => buildQueuedRecord(entry, user))
      .reverse()
    const sentRecords = listRecords(listData)
      .filter(({ id }) => !(id in queue) && !discardedIds.includes(id))
      .map(buildSentRecord)
    return [...queuedRecords, ...sentRecords].sort((a, b) => Date.parse(b.date) - Date.parse(a.date))
  }, [discardedIds, listData, queue, siteId, user])

  return { query, records, drafts: Object.values(drafts).filter(({ content }) => content.siteId === siteId) }
}
