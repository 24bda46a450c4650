import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles, useTheme } from '../../../styles'
import { joinParts } from '../../../tools/text'
import { useDateFormat } from '../../../tools/useDateFormat'
import { useNow } from '../../../tools/useNow'
import { Card, Divider, IconTile, Notice, Text } from '../../../ui'
import {
  RECEIVER_STATE_APPEARANCE,
  STALE_NORMAL_APPEARANCE,
  ZONE_STATE_APPEARANCE
} from '../../components/appearance'

const APPEARANCE = {
  ...RECEIVER_STATE_APPEARANCE,
  normal: { icon: 'shield-check', tone: 'normal' },
  staleNormal: STALE_NORMAL_APPEARANCE
}

function SignalText({ receiver, timeZone }) {
  const { t } = useTranslation()
  const { formatAge, formatDateTime } = useDateFormat(timeZone)
  const now = useNow()

  function describeSignal() {
    if (!receiver.lastHeartbeat) return t('sites.noSignalYet')
    if (receiver.state === 'offline')
      return t('sites.noSignalSince', { time: formatDateTime(receiver.lastHeartbeat) })
    return t('sites.dashboard.lastSignal', { age: formatAge(receiver.lastHeartbeat, now) })
  }

  return (
    <Text variant="secondary" color="onSurfaceVariant" isTabular>
      {describeSignal()}
    </Text>
  )
}

function ZoneCounts({ zones, isStale }) {
  const { t } = useTranslation()
  const { tones } = useTheme()
  const styles = useStyles(createStyles)

  return (
    <View style={styles.counts}>
      {Object.entries(ZONE_STATE_APPEARANCE).map(([state, { tone }]) => {
        const zoneCount = zones.filter((zone) => zone.state === state).length
        const label = t(`common.zoneState.${state}`)
        const quietColor = isStale ? 'onSurfaceVariant' : 'onSurface'
        return (
          <View key={state} accessible aria-label={joinParts(label, String(zoneCount))} style={styles.count}>
            <Text
              variant="title"
              isTabular
              color={state !== 'normal' && zoneCount > 0 ? tones[tone].foreground : quietColor}
            >
              {zoneCount}
            </Text>
            <Text variant="caption" color="onSurfaceVariant" isCentered>
              {label}
            </Text>
          </View>
        )
      })}
    </View>
  )
}

export function ReceiverCard({ receiver, zones, timeZone, isStale }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const state = isStale && receiver.state === 'normal' ? 'staleNormal' : receiver.state

  return (
    <Card style={styles.card}>
      <View style={styles.stateRow}>
        <IconTile size={64} isRound {...APPEARANCE[state]} />
        <View style={styles.texts}>
          <Text
            role="heading"
            variant="headline"
            color={state === 'staleNormal' ? 'onSurfaceVariant' : 'onSurface'}
          >
            {t(`common.receiverState.${state}`)}
          </Text>
          <Text variant="secondary" color="onSurfaceVariant">
            {receiver.model}
          </Text>
          <SignalText receiver={receiver} timeZone={timeZone} />
        </View>
      </View>
      {state === 'offline' ? (
        <Notice message={t('sites.dashboard.offlineAdvice')} />
      ) : (
        <>
          <Divider />
          <ZoneCounts zones={zones} isStale={isStale} />
        </>
      )}
    </Card>
  )
}

const createStyles = ({ spacing }) => ({
  card: { gap: 14, paddingHorizontal: 20 },
  stateRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1 },
  counts: { flexDirection: 'row' },
  count: { flex: 1, alignItems: 'center' }
})
