import { useTranslation } from 'react-i18next'

import { useDateFormat } from '../../../tools/useDateFormat'
import { BarChart } from './BarChart'

export function WeeklyChart({ insights: { weeks, startDate, endDate }, today, ...props }) {
  const { t } = useTranslation()
  const { formatShortDate } = useDateFormat()

  const weekDescriptions = weeks
    .filter((week) => week.nonFireCount > 0)
    .map((week) =>
      t('history.insights.week-a11y', { date: formatShortDate(week.startDate), count: week.nonFireCount })
    )

  return (
    <BarChart
      counts={weeks.map((week) => week.nonFireCount)}
      axisLabels={[
        formatShortDate(startDate),
        endDate === today ? t('history.insights.thisWeek') : formatShortDate(endDate)
      ]}
      description={[t('history.insights.byWeek'), ...weekDescriptions].join('. ')}
      {...props}
    />
  )
}
