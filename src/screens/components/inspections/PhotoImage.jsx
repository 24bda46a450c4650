import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { Image, StyleSheet, View } from 'react-native'

import { useIsOnline } from '../../../api/useConnection'
import { useServices } from '../../../services/context'
import { Icon, Text } from '../../../ui'

/** Fills its parent with the image at `url`, or without one with the phone's file for `photoId`. */
export function PhotoImage({ photoId, url, errorMessage, ...imageProps }) {
  const { photos } = useServices()
  const isOnline = useIsOnline()
  const [failedLoadKey, setFailedLoadKey] = useState(null)
  const localUri = useQuery({
    queryKey: ['localPhotoUri', photoId],
    queryFn: () => photos.getPhotoUri(photoId),
    enabled: !url,
    staleTime: Infinity
  })

  const uri = url ?? localUri.data
  // A failed image loads again when its URL is renewed or the connection returns.
  const loadKey = `${uri} ${isOnline}`

  if (failedLoadKey === loadKey || (!url && localUri.isError)) {
    return (
      <View style={[StyleSheet.absoluteFill, styles.error]}>
        <Icon name="image-off-outline" size={28} color="onSurfaceVariant" />
        {errorMessage && <Text color="onSurfaceVariant">{errorMessage}</Text>}
      </View>
    )
  }
  return uri ? (
    <Image
      source={{ uri }}
      accessibilityIgnoresInvertColors
      onError={() => setFailedLoadKey(loadKey)}
      style={StyleSheet.absoluteFill}
      {...imageProps}
    />
  ) : null
}

const styles = StyleSheet.create({
  error: { alignItems: 'center', justifyContent: 'center', gap: 8 }
})
