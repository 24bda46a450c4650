import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Image, View } from 'react-native'

import { useStyles } from '../../../styles'
import { useDateFormat } from '../../../tools/useDateFormat'
import { IconTile, Text } from '../../../ui'
import { describeResetFailure } from '../../components/describeResetFailure'

const ENTRY_APPEARANCE = {
  raised: { icon: 'bell-ring', tone: 'fire' },
  received: { icon: 'cellphone-check', tone: 'neutral' },
  checking: { icon: 'walk', tone: 'primary' },
  confirmed: { icon: 'check', tone: 'primary' },
  corrected: { icon: 'fire', tone: 'fire' },
  escalated: { icon: 'email-alert-outline', tone: 'fault' },
  reset_requested: { icon: 'gesture-tap-hold', tone: 'primary' },
  reset_succeeded: { icon: 'restore', tone: 'normal' },
  reset_failed: { icon: 'restore-alert', tone: 'fault' },
  cleared: { icon: 'check-all', tone: 'normal' },
  closed: { icon: 'archive-outline', tone: 'neutral' }
}

function Snapshot({ url }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const [hasFailed, setHasFailed] = useState(false)

  if (hasFailed)
    return (
      <Text variant="secondary" color="onSurfaceVariant">
        {t('alarm.timeline.snapshotFailed')}
      </Text>
    )
  return (
    <Image
      accessible
      aria-label={t('alarm.timeline.snapshot-a11y')}
      source={{ uri: url }}
      resizeMode="contain"
      onError={() => setHasFailed(true)}
      style={styles.snapshot}
    />
  )
}

export function TimelineEntry({ entry, timeZone, isLast }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { formatExactDateTime } = useDateFormat(timeZone)

  const details = [
    entry.type === 'confirmed' && t(`common.outcome.${entry.outcome}`),
    entry.type === 'reset_failed' && describeResetFailure(t, entry.failureReason),
    entry.type === 'reset_requested' && entry.fireExtinguished && t('reset.fireIsOut'),
    entry.note
  ].filter(Boolean)

  return (
    <View style={styles.entry}>
      <View style={styles.rail}>
        <IconTile size={36} isRound {...ENTRY_APPEARANCE[entry.type]} />
        {!isLast && <View style={styles.connector} />}
      </View>
      <View accessible style={[styles.content, !isLast && styles.spaced]}>
        <Text variant="caption" color="onSurfaceVariant" isTabular>
          {formatExactDateTime(entry.occurredAt)}
        </Text>
        <Text variant="bodyStrong">
          {t(`alarm.timeline.entries.${entry.type}`, { name: entry.actorName })}
        </Text>
        {details.length > 0 && (
          <Text variant="secondary" color="onSurfaceVariant">
            {details.join('\n')}
          </Text>
        )}
        {entry.snapshotUrl && <Snapshot key={entry.snapshotUrl} url={entry.snapshotUrl} />}
      </View>
    </View>
  )
}

const createStyles = ({ colors, spacing, radius }) => ({
  entry: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  connector: { flex: 1, width: 2, marginVertical: spacing.xs, backgroundColor: colors.outlineVariant },
  content: { flex: 1 },
  spaced: { paddingBottom: spacing.xl },
  snapshot: {
    width: '100%',
    aspectRatio: 16 / 9,
    marginTop: spacing.sm,
    borderRadius: radius.tile,
    backgroundColor: colors.surfaceVariant
  }
})
