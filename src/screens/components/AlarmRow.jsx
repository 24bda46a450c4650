import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { formatLocation } from '../../tools/alarms'
import { joinParts } from '../../tools/text'
import { ListRow } from '../../ui'
import { AlarmStatusBadge } from './AlarmStatusBadge'
import { ALARM_TYPE_APPEARANCE } from './appearance'

/** One alarm of a list, which opens Alarm Detail. `time` is already formatted. */
export function AlarmRow({ alarm, time }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const location = formatLocation(t, alarm.zone)
  const type = t(`common.alarmType.${alarm.type}`)
  const outcome = alarm.outcome && t(`common.outcome.${alarm.outcome}`)

  return (
    <ListRow
      {...ALARM_TYPE_APPEARANCE[alarm.type]}
      aria-label={joinParts(type, location, time, outcome, t(`common.alarmStatus.${alarm.status}`))}
      title={location}
      subtitle={joinParts(time, outcome ?? type)}
      trailing={<AlarmStatusBadge alarm={alarm} />}
      onPress={() => navigation.push('AlarmDetail', { alarmId: alarm.id, summary: alarm })}
    />
  )
}
