import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useShareDownload } from '../../api/downloads'
import { useAlarmHistory, useInsights } from '../../api/history'
import { useSite } from '../../api/sites'
import { useStyles } from '../../styles'
import { getIsoDate } from '../../tools/dates'
import { IconButton, Notice } from '../../ui'
import { ALARM_STATUS_APPEARANCE, ALARM_TYPE_APPEARANCE } from '../components/appearance'
import { FilterBar } from '../components/history/FilterBar'
import { PeriodFilter } from '../components/history/PeriodFilter'
import { ANY_PERIOD, RELATIVE_PRESETS, resolvePeriod } from '../components/history/periods'
import { QueryContent } from '../components/QueryContent'
import { ScreenLayout } from '../components/ScreenLayout'
import { SkeletonBlock, SkeletonCard } from '../components/Skeleton'
import { StaleDataBar } from '../components/StaleDataBar'
import { AlarmList } from './components/AlarmList'
import { ChoiceFilter } from './components/ChoiceFilter'
import { EmptyHistory } from './components/EmptyHistory'
import { INSIGHTS_CARD_HEIGHT, InsightsCard } from './components/InsightsCard'

const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'
const NO_FILTERS = { type: undefined, status: undefined, period: ANY_PERIOD }
const PERIOD_PRESETS = [ANY_PERIOD.preset, ...RELATIVE_PRESETS]
const SKELETON = (
  <>
    <SkeletonBlock height={INSIGHTS_CARD_HEIGHT} />
    <SkeletonCard rowCount={2} hasIcon />
    <SkeletonCard rowCount={4} hasIcon />
  </>
)

export function AlarmHistoryScreen({ navigation, route }) {
  const { siteId } = route.params
  const { t, i18n } = useTranslation()
  const styles = useStyles(createStyles)
  const site = useSite(siteId)
  const [filters, setFilters] = useState(NO_FILTERS)

  const { type, status, period } = filters
  const today = getIsoDate(Date.now(), site?.timeZone)
  const dates = resolvePeriod(period, today)
  const queryParams = { type, status, ...dates }

  const historyQuery = useAlarmHistory(siteId, queryParams)
  const insightsQuery = useInsights(siteId, dates)
  const exportMutation = useShareDownload()

  function changeFilters(changes) {
    exportMutation.reset()
    setFilters({ ...filters, ...changes })
  }

  function exportHistory() {
    exportMutation.mutate({
      path: `/sites/${siteId}/alarm-export`,
      query: { ...queryParams, language: i18n.language },
      fileName: `${t('history.export.fileName', { site: site?.name, date: today })}.xlsx`,
      mimeType: XLSX_MIME_TYPE
    })
  }

  function renderAlarms(alarms) {
    if (alarms.length === 0) {
      const isFiltered = Object.values(queryParams).some(Boolean)
      return <EmptyHistory isFiltered={isFiltered} onClearFilters={() => changeFilters(NO_FILTERS)} />
    }
    return (
      <AlarmList
        // Other filters give another list, which starts at the top.
        key={JSON.stringify(filters)}
        query={historyQuery}
        timeZone={site?.timeZone}
        ListHeaderComponent={
          <InsightsCard
            query={insightsQuery}
            today={today}
            onPress={() => navigation.navigate('Insights', { siteId, period })}
          />
        }
        onRefresh={() => Promise.all([historyQuery.refetch(), insightsQuery.refetch()])}
      />
    )
  }

  return (
    <ScreenLayout
      title={t('history.title')}
      actions={
        historyQuery.data?.length > 0 && (
          <IconButton
            icon="tray-arrow-up"
            label={t('history.export.label')}
            isBusy={exportMutation.isPending}
            onPress={exportHistory}
          />
        )
      }
      bar={<StaleDataBar query={historyQuery} isStale={!historyQuery.isFetchedAfterMount} />}
    >
      <FilterBar>
        <ChoiceFilter
          kind="alarmType"
          appearanceByValue={ALARM_TYPE_APPEARANCE}
          value={type}
          onChange={(value) => changeFilters({ type: value })}
        />
        <ChoiceFilter
          kind="alarmStatus"
          appearanceByValue={ALARM_STATUS_APPEARANCE}
          value={status}
          onChange={(value) => changeFilters({ status: value })}
        />
        <PeriodFilter
          period={period}
          presets={PERIOD_PRESETS}
          today={today}
          onChange={(value) => changeFilters({ period: value })}
        />
      </FilterBar>
      {exportMutation.isError && (
        <Notice
          tone="fire"
          icon="alert-circle"
          message={t(
            exportMutation.error.status === 422 ? 'history.export.tooLarge' : 'history.export.failed'
          )}
          style={styles.exportError}
        />
      )}
      <QueryContent query={historyQuery} skeleton={SKELETON}>
        {renderAlarms}
      </QueryContent>
    </ScreenLayout>
  )
}

const createStyles = ({ spacing }) => ({
  exportError: { marginHorizontal: spacing.lg, marginVertical: spacing.xs }
})
