import { useTranslation } from 'react-i18next'

import { Badge } from '../../ui'
import { ALARM_STATUS_APPEARANCE, ALARM_TYPE_APPEARANCE } from './appearance'

export function AlarmStatusBadge({ alarm, ...props }) {
  const { t } = useTranslation()
  const { icon, tone } = ALARM_STATUS_APPEARANCE[alarm.status]
  return (
    <Badge
      icon={icon}
      label={t(`common.alarmStatus.${alarm.status}`)}
      tone={alarm.status === 'active' ? ALARM_TYPE_APPEARANCE[alarm.type].tone : tone}
      {...props}
    />
  )
}
