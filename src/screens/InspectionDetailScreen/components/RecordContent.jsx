import { useTranslation } from 'react-i18next'

import { groupItemsBySection } from '../../../tools/inspections'
import { Card, Notice, SectionHeader, Text } from '../../../ui'
import { ErrorNotice } from '../../components/ErrorNotice'
import { SYNC_APPEARANCE } from '../../components/inspections/appearance'
import { PhotoGrid } from '../../components/inspections/PhotoGrid'
import { resolvePhotos } from '../../components/inspections/records'
import { UploadProgress } from '../../components/inspections/UploadProgress'
import { ItemSection } from './ItemSection'
import { SummaryCard } from './SummaryCard'

export function RecordContent({ record }) {
  const { t } = useTranslation()
  const photos = resolvePhotos(record)
  const failedItems = record.items.filter((item) => item.result === 'fail')
  const otherGroups = groupItemsBySection(record.items.filter((item) => item.result !== 'fail'))

  return (
    <>
      {record.syncState === 'waiting' && (
        <UploadProgress
          inspectionId={record.id}
          fallback={
            <Notice
              {...SYNC_APPEARANCE.waiting}
              title={t('inspections.sync.waiting')}
              message={t('inspections.sync.waitingMessage')}
            />
          }
        />
      )}
      <ErrorNotice
        {...SYNC_APPEARANCE.refused}
        title={t('inspections.sync.refusedTitle')}
        error={record.refusal}
        keyPrefix="inspections.errors"
      />
      <SummaryCard record={record} />
      {failedItems.length > 0 && (
        <ItemSection title={t('inspections.detail.failedItems')} items={failedItems} />
      )}
      {Boolean(record.note) && (
        <>
          <SectionHeader title={t('inspections.note')} />
          <Card>
            <Text selectable>{record.note}</Text>
          </Card>
        </>
      )}
      {photos.length > 0 && (
        <>
          <SectionHeader title={t('inspections.photos.title')} detail={photos.length} />
          <PhotoGrid photos={photos} />
        </>
      )}
      {otherGroups.map(({ section, startIndex, items }) => (
        <ItemSection key={startIndex} title={section || t('inspections.checklist')} items={items} />
      ))}
    </>
  )
}
