import { useTranslation } from 'react-i18next'

import { Card } from '../../../ui'
import { BarChart } from '../../components/history/BarChart'

const CHART_HEIGHT = 72
const AXIS_HOURS = [0, 6, 12, 18, 24]

const formatHour = (hour) => `${String(hour).padStart(2, '0')}:00`

export function HourlyCard({ countByHour }) {
  const { t } = useTranslation()
  const hourDescriptions = countByHour.flatMap((count, hour) =>
    count > 0 ? t('history.insights.hour-a11y', { time: formatHour(hour), count }) : []
  )

  return (
    <Card>
      <BarChart
        counts={countByHour}
        axisLabels={AXIS_HOURS.map(formatHour)}
        description={[t('history.insights.byHour'), ...hourDescriptions].join('. ')}
        height={CHART_HEIGHT}
        hasValues
      />
    </Card>
  )
}
