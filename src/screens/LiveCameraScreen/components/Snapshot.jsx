import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Image, StyleSheet, View } from 'react-native'

import { useStyles } from '../../../styles'
import { Icon, Text } from '../../../ui'

/**
 * An opaque layer over the player, so that a frozen frame is never visible. It stays mounted while
 * hidden, so that the image is already loaded when the stream stops. A change of `retryKey` retries a
 * failed load.
 */
export function Snapshot({ url, retryKey, isHidden }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const [failedUrl, setFailedUrl] = useState()
  const hasFailed = url === failedUrl

  return (
    <View aria-hidden={isHidden} style={[StyleSheet.absoluteFill, styles.layer, isHidden && styles.hidden]}>
      {(!url || hasFailed) && <Icon name="image-off-outline" size={48} color="outline" />}
      {hasFailed && (
        <Text variant="secondary" color="onSurfaceVariant" isCentered>
          {t('camera.snapshot.failed')}
        </Text>
      )}
      {url && (
        // The key also keeps the previous picture from appearing under the new one's time.
        <Image
          key={hasFailed ? retryKey : url}
          accessible
          role="img"
          aria-label={t('camera.snapshot.image-a11y')}
          source={{ uri: url }}
          resizeMode="contain"
          onLoad={() => setFailedUrl(undefined)}
          onError={() => setFailedUrl(url)}
          style={[StyleSheet.absoluteFill, styles.image]}
        />
      )}
    </View>
  )
}

const createStyles = ({ colors, spacing }) => ({
  layer: { alignItems: 'center', justifyContent: 'center', gap: spacing.sm, backgroundColor: colors.scrim },
  hidden: { opacity: 0 },
  image: { opacity: 0.7 }
})
