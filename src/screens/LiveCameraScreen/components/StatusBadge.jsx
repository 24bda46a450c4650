import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles'
import { joinParts } from '../../../tools/text'
import { Badge } from '../../../ui'

/** The indicator over the picture. A snapshot is marked "Not live" even while the stream is connecting. */
export function StatusBadge({ status, snapshotTime }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)

  function getBadgeProps() {
    if (status === 'live') return { icon: 'access-point', tone: 'primary', label: t('camera.status.live') }
    if (status === 'connecting' && !snapshotTime)
      return { icon: 'sync', label: t('camera.status.connecting') }
    return { icon: 'video-off', tone: 'fault', label: joinParts(t('camera.status.notLive'), snapshotTime) }
  }

  const badgeProps = getBadgeProps()
  return (
    <View accessible role="status" aria-live="polite" aria-label={badgeProps.label} style={styles.container}>
      <Badge {...badgeProps} />
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  container: { position: 'absolute', top: 10, left: spacing.lg, pointerEvents: 'none' }
})
