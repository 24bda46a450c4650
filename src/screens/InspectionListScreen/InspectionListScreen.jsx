import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import uuid from 'react-native-uuid'

import { useSite } from '../../api/sites'
import { useStyles } from '../../styles'
import { getIsoDate } from '../../tools/dates'
import { extractContent } from '../../tools/inspections'
import { useNow } from '../../tools/useNow'
import { Button, Notice } from '../../ui'
import { QueryContent } from '../components/QueryContent'
import { ScreenLayout } from '../components/ScreenLayout'
import { SkeletonBlock, SkeletonCard } from '../components/Skeleton'
import { StaleDataBar } from '../components/StaleDataBar'
import { DraftCard } from './components/DraftCard'
import { MonthStatusCard } from './components/MonthStatusCard'
import { RecordList } from './components/RecordList'
import { TemplateSheet } from './components/TemplateSheet'
import { useSiteInspections } from './useSiteInspections'

const DATE_REFRESH_INTERVAL_MS = 60_000

export function InspectionListScreen({ navigation, route }) {
  const { siteId } = route.params
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const today = getIsoDate(useNow(DATE_REFRESH_INTERVAL_MS), useSite(siteId)?.timeZone)
  const { query, records, drafts } = useSiteInspections(siteId)
  const [isTemplateSheetVisible, setIsTemplateSheetVisible] = useState(false)
  const isLoaded = query.data !== undefined && query.error?.status !== 404

  function handleSelectItems(items) {
    setIsTemplateSheetVisible(false)
    const content = extractContent({ id: uuid.v4(), siteId, date: today, items })
    navigation.navigate('InspectionForm', { content, isNew: true })
  }

  const list = (
    <RecordList
      siteId={siteId}
      query={query}
      records={records}
      hasDrafts={drafts.length > 0}
      header={
        <View style={styles.header}>
          {isLoaded && <MonthStatusCard records={records} today={today} hasMore={query.hasNextPage} />}
          {!isLoaded && query.isError && (
            <Notice
              tone="neutral"
              icon="cloud-off-outline"
              message={t('inspections.list.loadFailed')}
              onPress={() => query.refetch()}
            />
          )}
          {drafts.map((draft) => (
            <DraftCard key={draft.content.id} draft={draft} />
          ))}
        </View>
      }
    />
  )
  const skeleton = (
    <>
      <SkeletonBlock height={156} />
      <SkeletonCard rowCount={4} hasIcon />
    </>
  )

  return (
    <ScreenLayout
      title={t('inspections.title')}
      bar={<StaleDataBar query={query} />}
      footer={
        query.error?.status !== 404 && (
          <Button icon="plus" label={t('inspections.new')} onPress={() => setIsTemplateSheetVisible(true)} />
        )
      }
    >
      {records.length > 0 || drafts.length > 0 ? (
        list
      ) : (
        <QueryContent query={query} skeleton={skeleton}>
          {() => list}
        </QueryContent>
      )}
      <TemplateSheet
        isVisible={isTemplateSheetVisible}
        lastRecord={records[0]}
        onSelect={handleSelectItems}
        onClose={() => setIsTemplateSheetVisible(false)}
      />
    </ScreenLayout>
  )
}

const createStyles = ({ spacing }) => ({
  header: { gap: spacing.md }
})
