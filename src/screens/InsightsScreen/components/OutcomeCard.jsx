import { useTranslation } from 'react-i18next'

import { ListGroup, ListRow, Text } from '../../../ui'
import { ALARM_TYPE_APPEARANCE, OUTCOME_APPEARANCE } from '../../components/appearance'

const ROWS = [
  { field: 'realFireCount', labelKey: 'common.outcome.real_fire', ...OUTCOME_APPEARANCE.real_fire },
  {
    field: 'nonFireCount',
    labelKey: 'history.insights.nonFire',
    icon: 'smoke-detector-variant-alert',
    tone: 'primary'
  },
  { field: 'unconfirmedFireCount', labelKey: 'history.insights.unconfirmed', icon: 'help-circle-outline' },
  { field: 'faultCount', labelKey: 'common.alarmType.fault', ...ALARM_TYPE_APPEARANCE.fault }
]

export function OutcomeCard({ insights }) {
  const { t } = useTranslation()
  return (
    <ListGroup>
      {ROWS.map(({ field, labelKey, ...appearance }) => (
        <ListRow
          key={field}
          {...appearance}
          accessible
          title={t(labelKey)}
          trailing={
            <Text variant="bodyStrong" isTabular>
              {t('history.insights.count', { count: insights[field] })}
            </Text>
          }
        />
      ))}
    </ListGroup>
  )
}
