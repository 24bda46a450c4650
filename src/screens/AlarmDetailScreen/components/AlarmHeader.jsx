import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles, useTheme } from '../../../styles'
import { formatLocation, isOpenAlarm, isOpenFire } from '../../../tools/alarms'
import { joinParts } from '../../../tools/text'
import { useDateFormat } from '../../../tools/useDateFormat'
import { useNow } from '../../../tools/useNow'
import { Icon, Text } from '../../../ui'
import { AlarmStatusBadge } from '../../components/AlarmStatusBadge'
import { ALARM_TYPE_APPEARANCE } from '../../components/appearance'

// A longer location is set smaller, so that the floor plan stays in view.
const MAX_HEADLINE_LENGTH = 36

export function getHeaderTone(alarm) {
  if (isOpenFire(alarm)) return 'fireFill'
  return isOpenAlarm(alarm) ? 'fault' : 'neutral'
}

export function AlarmHeader({ alarm }) {
  const { t } = useTranslation()
  const { tones } = useTheme()
  const styles = useStyles(createStyles)
  const { formatAge, formatExactDateTime } = useDateFormat(alarm.site.timeZone)
  const now = useNow()

  const tone = getHeaderTone(alarm)
  const { foreground, background } = tones[tone]
  const location = formatLocation(t, alarm.zone)
  const isFire = isOpenFire(alarm)

  return (
    <View style={[styles.header, { backgroundColor: background }]}>
      <View style={styles.typeRow}>
        <Icon name={ALARM_TYPE_APPEARANCE[alarm.type].icon} color={foreground} />
        <Text variant="bodyStrong" color={foreground} style={styles.type}>
          {t(`common.alarmType.${alarm.type}`)}
        </Text>
        <AlarmStatusBadge alarm={alarm} tone={isFire ? 'onFireFill' : tone} style={!isFire && styles.badge} />
      </View>
      <Text
        role="heading"
        variant={location.length > MAX_HEADLINE_LENGTH ? 'title' : 'headline'}
        color={isFire ? foreground : 'onSurface'}
      >
        {location}
      </Text>
      <Text variant="secondary" color={foreground} isTabular>
        {joinParts(
          t('common.zoneNumber', { number: alarm.zone.number }),
          formatExactDateTime(alarm.occurredAt),
          formatAge(alarm.occurredAt, now)
        )}
      </Text>
    </View>
  )
}

const createStyles = ({ colors, spacing }) => ({
  header: { paddingHorizontal: 20, paddingTop: spacing.sm, paddingBottom: spacing.lg },
  typeRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.sm },
  type: { flex: 1 },
  badge: { backgroundColor: colors.surface }
})
