import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { useDeleteInspection, useInspection } from '../../api/inspections'
import { selectQueue } from '../../store/inspections'
import { selectUser } from '../../store/session'
import { buildQueuedRecord, buildSentRecord } from '../components/inspections/records'
import { QueryContent } from '../components/QueryContent'
import { ScreenLayout } from '../components/ScreenLayout'
import { ScreenScrollView } from '../components/ScreenScrollView'
import { SkeletonBlock, SkeletonCard } from '../components/Skeleton'
import { StaleDataBar } from '../components/StaleDataBar'
import { DeleteButton } from './components/DeleteButton'
import { RecordActions } from './components/RecordActions'
import { RecordContent } from './components/RecordContent'

export function InspectionDetailScreen({ navigation, route }) {
  const { siteId, inspectionId: id } = route.params
  const { t } = useTranslation()
  const user = useSelector(selectUser)
  const queueEntry = useSelector((state) => selectQueue(state)[id])
  const deletion = useDeleteInspection()
  const isDeleting = deletion.isPending || deletion.isSuccess
  const query = useInspection({ siteId, id, enabled: !queueEntry && !isDeleting })

  const sentRecord = query.data && query.error?.status !== 404 ? buildSentRecord(query.data) : null
  const record = queueEntry ? buildQueuedRecord(queueEntry, user) : sentRecord

  if (!record) {
    const skeleton = (
      <>
        <SkeletonBlock height={200} />
        <SkeletonCard rowCount={4} />
      </>
    )
    return (
      <ScreenLayout title={t('inspections.detail.title')}>
        {!isDeleting && <QueryContent query={query} skeleton={skeleton} />}
      </ScreenLayout>
    )
  }

  const isAuthor = record.performedBy === user.id
  return (
    <ScreenLayout
      title={t('inspections.detail.title')}
      actions={
        isAuthor && (
          <DeleteButton
            isSent={!queueEntry}
            deletion={deletion}
            onConfirm={() => deletion.mutate(id, { onSuccess: () => navigation.goBack() })}
          />
        )
      }
      bar={!queueEntry && <StaleDataBar query={query} />}
      footer={<RecordActions record={record} isAuthor={isAuthor} />}
    >
      <ScreenScrollView>
        <RecordContent record={record} />
      </ScreenScrollView>
    </ScreenLayout>
  )
}
