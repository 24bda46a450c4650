import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles'
import { useDateFormat } from '../../../tools/useDateFormat'
import { useNow } from '../../../tools/useNow'
import { Card, IconTile, Text } from '../../../ui'

function SnapshotAge({ snapshotAt }) {
  const { t } = useTranslation()
  const { formatAge } = useDateFormat()
  const now = useNow()
  return (
    <Text variant="secondaryStrong" color="fault" isTabular>
      {t('camera.snapshot.warning', { age: formatAge(snapshotAt, now) })}
    </Text>
  )
}

/** Says what the picture is, how old it is, and why it isn't live. */
export function StatusCard({ status, snapshotAt, snapshotTime, hasIcon }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const isLive = status === 'live'
  const snapshotTitle = snapshotAt
    ? t('camera.snapshot.title', { time: snapshotTime })
    : t('camera.snapshot.none')

  return (
    <Card accessible style={styles.card}>
      {hasIcon && <IconTile icon={isLive ? 'cctv' : 'video-off'} tone={isLive ? 'primary' : 'fault'} />}
      <View style={styles.texts}>
        <Text variant="subtitle" isTabular>
          {isLive ? t('camera.liveTitle') : snapshotTitle}
        </Text>
        {!isLive && snapshotAt && <SnapshotAge snapshotAt={snapshotAt} />}
        <Text variant="secondary" color="onSurfaceVariant">
          {t(`camera.reason.${status}`)}
        </Text>
      </View>
    </Card>
  )
}

const createStyles = ({ spacing }) => ({
  card: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs }
})
