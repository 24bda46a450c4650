import { useTranslation } from 'react-i18next'

import { useTimeline } from '../../api/alarms'
import { useSite } from '../../api/sites'
import { useIsStale } from '../../api/useConnection'
import { Card } from '../../ui'
import { QueryContent } from '../components/QueryContent'
import { ScreenLayout } from '../components/ScreenLayout'
import { ScreenScrollView } from '../components/ScreenScrollView'
import { SkeletonCard } from '../components/Skeleton'
import { StaleDataBar } from '../components/StaleDataBar'
import { TimelineEntry } from './components/TimelineEntry'

export function AlarmTimelineScreen({ route }) {
  const { siteId, alarmId } = route.params
  const { t } = useTranslation()
  const site = useSite(siteId)
  const timelineQuery = useTimeline(siteId, alarmId)
  const isStale = useIsStale(timelineQuery)

  return (
    <ScreenLayout
      title={t('alarm.timeline.title')}
      bar={<StaleDataBar query={timelineQuery} isStale={isStale} />}
    >
      <QueryContent query={timelineQuery} skeleton={<SkeletonCard rowCount={4} hasIcon />}>
        {(entries) => (
          <ScreenScrollView>
            <Card>
              {entries.map((entry, index) => (
                <TimelineEntry
                  key={entry.id}
                  entry={entry}
                  timeZone={site?.timeZone}
                  isLast={index === entries.length - 1}
                />
              ))}
            </Card>
          </ScreenScrollView>
        )}
      </QueryContent>
    </ScreenLayout>
  )
}
