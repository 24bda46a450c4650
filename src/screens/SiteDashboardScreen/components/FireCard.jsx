import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles'
import { formatLocation } from '../../../tools/alarms'
import { joinParts } from '../../../tools/text'
import { useDateFormat } from '../../../tools/useDateFormat'
import { useNow } from '../../../tools/useNow'
import { Button, Card, Icon, Text } from '../../../ui'

export function FireCard({ alarm }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  const { formatAge } = useDateFormat()
  const now = useNow()

  return (
    <Card style={styles.card}>
      <View style={styles.typeRow}>
        <Icon name="fire" color="onFireFill" />
        <Text variant="bodyStrong" color="onFireFill" style={styles.type}>
          {t('common.alarmType.fire')}
        </Text>
        <Text variant="bodyStrong" color="onFireFill" isTabular>
          {formatAge(alarm.occurredAt, now)}
        </Text>
      </View>
      <View>
        <Text role="heading" variant="headline" color="onFireFill">
          {formatLocation(t, alarm.zone)}
        </Text>
        <Text variant="secondary" color="onFireFill">
          {joinParts(
            t('common.zoneNumber', { number: alarm.zone.number }),
            t(`common.outcome.${alarm.outcome ?? 'none'}`)
          )}
        </Text>
      </View>
      <Button
        variant="onFireFill"
        label={t('sites.dashboard.viewAlarm')}
        onPress={() => navigation.push('AlarmDetail', { alarmId: alarm.id })}
      />
    </Card>
  )
}

const createStyles = ({ colors, spacing }) => ({
  card: { gap: 14, padding: 20, backgroundColor: colors.fireFill },
  typeRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  type: { flex: 1 }
})
