import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../styles'
import { formatLocation } from '../../tools/alarms'
import { joinParts } from '../../tools/text'
import { IconTile, Text, Touchable } from '../../ui'
import { AlarmStatusBadge } from './AlarmStatusBadge'
import { ALARM_TYPE_APPEARANCE } from './appearance'

/** One alarm of a list, which opens Alarm Detail. `time` is already formatted. */
export function AlarmRow({ alarm, time }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  const location = formatLocation(t, alarm.zone)
  const type = t(`common.alarmType.${alarm.type}`)
  const outcome = alarm.outcome && t(`common.outcome.${alarm.outcome}`)

  return (
    <Touchable
      aria-label={joinParts(type, location, time, outcome, t(`common.alarmStatus.${alarm.status}`))}
      onPress={() => navigation.push('AlarmDetail', { alarmId: alarm.id, summary: alarm })}
      style={styles.row}
    >
      <IconTile {...ALARM_TYPE_APPEARANCE[alarm.type]} />
      <View style={styles.texts}>
        <View style={styles.titleRow}>
          <Text variant="bodyStrong" style={styles.title}>
            {location}
          </Text>
          <AlarmStatusBadge alarm={alarm} />
        </View>
        <Text variant="secondary" color="onSurfaceVariant">
          {joinParts(time, outcome ?? type)}
        </Text>
      </View>
    </Touchable>
  )
}

const createStyles = ({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md
  },
  texts: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  title: { flex: 1, paddingTop: 3 }
})
