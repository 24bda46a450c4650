import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { useInsights } from '../../api/history'
import { useSite } from '../../api/sites'
import { selectArticle } from '../../store/guide'
import { getIsoDate } from '../../tools/dates'
import { Card, EmptyState, ListGroup, ListRow, SectionHeader } from '../../ui'
import { FilterBar } from '../components/history/FilterBar'
import { PeriodFilter } from '../components/history/PeriodFilter'
import { RELATIVE_PRESETS, resolvePeriod } from '../components/history/periods'
import { useDateRangeFormat } from '../components/history/useDateRangeFormat'
import { WeeklyChart } from '../components/history/WeeklyChart'
import { QueryContent } from '../components/QueryContent'
import { ScreenLayout } from '../components/ScreenLayout'
import { ScreenScrollView } from '../components/ScreenScrollView'
import { SkeletonBlock, SkeletonCard } from '../components/Skeleton'
import { StaleDataBar } from '../components/StaleDataBar'
import { HourlyCard } from './components/HourlyCard'
import { OutcomeCard } from './components/OutcomeCard'
import { SummaryTiles } from './components/SummaryTiles'
import { TopZonesCard } from './components/TopZonesCard'

// What the server summarises when a request has no dates.
const DEFAULT_PERIOD = { preset: 'last12Weeks' }
const WEEKLY_CHART_HEIGHT = 96
const SKELETON = (
  <>
    <SkeletonBlock height={96} />
    <SkeletonBlock height={176} />
    <SkeletonCard rowCount={3} />
  </>
)

export function InsightsScreen({ navigation, route }) {
  const { siteId } = route.params
  const { t } = useTranslation()
  const timeZone = useSite(siteId)?.timeZone
  const formatDateRange = useDateRangeFormat()
  const causesArticle = useSelector((state) => selectArticle(state, 'non-fire-causes'))
  const [period, setPeriod] = useState(route.params.period)
  const today = getIsoDate(Date.now(), timeZone)
  const insightsQuery = useInsights(siteId, resolvePeriod(period, today))

  function renderInsights(insights) {
    return (
      <ScreenScrollView>
        <SectionHeader title={formatDateRange(insights.startDate, insights.endDate)} />
        <SummaryTiles insights={insights} />
        {insights.nonFireCount > 0 ? (
          <>
            <SectionHeader title={t('history.insights.byWeek')} />
            <Card>
              <WeeklyChart insights={insights} today={today} height={WEEKLY_CHART_HEIGHT} hasValues />
            </Card>
            <SectionHeader title={t('history.insights.byZone')} />
            <TopZonesCard insights={insights} timeZone={timeZone} />
            <SectionHeader title={t('history.insights.byHour')} />
            <HourlyCard countByHour={insights.nonFireCountByHour} />
          </>
        ) : (
          <Card>
            <EmptyState icon="chart-bar" tone="neutral" message={t('history.insights.empty')} />
          </Card>
        )}
        <SectionHeader title={t('history.insights.allAlarms')} />
        <OutcomeCard insights={insights} />
        {causesArticle && (
          <ListGroup>
            <ListRow
              icon="book-open-variant"
              tone="primary"
              title={t('history.insights.guideTitle')}
              subtitle={t('history.insights.guideSubtitle')}
              onPress={() => navigation.navigate('GuideArticle', { slug: causesArticle.slug })}
            />
          </ListGroup>
        )}
      </ScreenScrollView>
    )
  }

  return (
    <ScreenLayout title={t('history.insights.title')} bar={<StaleDataBar query={insightsQuery} />}>
      <FilterBar>
        <PeriodFilter
          period={period.preset === 'any' ? DEFAULT_PERIOD : period}
          presets={RELATIVE_PRESETS}
          today={today}
          onChange={setPeriod}
        />
      </FilterBar>
      <QueryContent query={insightsQuery} skeleton={SKELETON}>
        {renderInsights}
      </QueryContent>
    </ScreenLayout>
  )
}
