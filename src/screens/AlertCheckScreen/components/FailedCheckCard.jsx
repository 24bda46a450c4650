import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { useFixPermission } from '../../../notifications/usePhoneSettings'
import { useRuntime } from '../../../services/context'
import { selectSoundId } from '../../../store/notifications'
import { useStyles } from '../../../styles'
import { Button, Card, ListRow } from '../../../ui'

function useRemedy(checkId) {
  const navigation = useNavigation()
  const { services, socket } = useRuntime()
  const soundId = useSelector(selectSoundId)
  const fixPermission = useFixPermission()
  const openSettings = (page) => services.notifier.openSystemSettings(page, soundId)

  const remedies = {
    permission: { icon: 'bell-off-outline', onPress: fixPermission },
    connection: { icon: 'cloud-off-outline', onPress: () => socket.disconnect().connect() },
    enrollment: { icon: 'office-building-plus-outline', onPress: () => navigation.navigate('AddSite') },
    sites: {
      icon: 'office-building-outline',
      onPress: () => navigation.navigate('NotificationSettings', undefined, { pop: true })
    },
    sound: { icon: 'volume-off', onPress: () => openSettings('fireChannel') },
    volume: { icon: 'volume-medium', onPress: () => openSettings('volume') },
    background: { icon: 'cellphone-lock' },
    doNotDisturb: { icon: 'minus-circle-outline', onPress: () => openSettings('fireChannel') },
    criticalAlerts: { icon: 'moon-waning-crescent', onPress: () => openSettings('notifications') },
    battery: { icon: 'battery-alert-variant-outline', onPress: () => openSettings('battery') }
  }
  return remedies[checkId]
}

export function FailedCheckCard({ check }) {
  const { t } = useTranslation(undefined, { keyPrefix: `notifications.check.${check.id}` })
  const styles = useStyles(createStyles)
  const { icon, onPress } = useRemedy(check.id)

  return (
    <Card style={styles.card}>
      <ListRow
        accessible
        icon={icon}
        tone={check.isBlocking ? 'fire' : 'fault'}
        title={t('failed')}
        subtitle={t('detail', check.values)}
        style={styles.row}
      />
      {onPress && <Button variant="tonal" isCompact label={t('action')} onPress={onPress} />}
    </Card>
  )
}

const createStyles = ({ spacing }) => ({
  card: { gap: spacing.md },
  row: { alignItems: 'flex-start', minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 }
})
