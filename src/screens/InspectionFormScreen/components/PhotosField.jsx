import { useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Linking, View } from 'react-native'
import uuid from 'react-native-uuid'

import { useServices } from '../../../services/context'
import { useStyles } from '../../../styles'
import { MAX_PHOTO_COUNT } from '../../../tools/inspections'
import { Button, Notice, SectionHeader, Text } from '../../../ui'
import { PhotoGrid } from '../../components/inspections/PhotoGrid'
import { resolvePhotos } from '../../components/inspections/records'

const SOURCE_ICONS = { camera: 'camera-outline', library: 'image-outline' }

/** `activeSource` is the picker in use, from its launch until its photos are stored. */
export function PhotosField({ control, photoDetails, activeSource, onActiveSourceChange }) {
  const { t } = useTranslation()
  const { photos } = useServices()
  const styles = useStyles(createStyles)
  const { value: photoIds, onChange } = useController({ control, name: 'photoIds' }).field
  const [errorCode, setErrorCode] = useState(null)
  const isFull = photoIds.length >= MAX_PHOTO_COUNT

  async function importPhotos(uris) {
    const nextIds = [...photoIds]
    for (const uri of uris) {
      if (nextIds.length >= MAX_PHOTO_COUNT) {
        setErrorCode('limit')
        return
      }
      const photoId = uuid.v4()
      try {
        await photos.importPhoto(uri, photoId)
        nextIds.push(photoId)
        onChange([...nextIds])
      } catch {
        setErrorCode('unreadable')
      }
    }
  }

  async function handleAdd(source) {
    if (activeSource) return
    setErrorCode(null)
    onActiveSourceChange(source)
    try {
      await importPhotos(await photos.pickPhotos(source, MAX_PHOTO_COUNT - photoIds.length))
    } catch (error) {
      setErrorCode(error.code ?? 'others')
    }
    onActiveSourceChange(null)
  }

  function handleRemove(photoId) {
    setErrorCode(null)
    onChange(photoIds.filter((id) => id !== photoId))
  }

  return (
    <>
      <SectionHeader
        title={t('inspections.photos.title')}
        detail={t('inspections.photos.usage', { photoCount: photoIds.length, limit: MAX_PHOTO_COUNT })}
      />
      {photoIds.length > 0 && (
        <PhotoGrid
          photos={resolvePhotos({ photoIds, photoDetails })}
          onRemove={activeSource ? null : handleRemove}
        />
      )}
      {errorCode && (
        <Notice
          message={t(`inspections.photos.errors.${errorCode}`, { limit: MAX_PHOTO_COUNT })}
          onPress={errorCode === 'permission' ? () => Linking.openSettings() : undefined}
        />
      )}
      <View style={styles.buttons}>
        {Object.entries(SOURCE_ICONS).map(([source, icon]) => (
          <Button
            key={source}
            variant="surface"
            icon={icon}
            label={t(`inspections.photos.${source}`)}
            disabled={isFull}
            isBusy={source === activeSource}
            onPress={() => handleAdd(source)}
            style={styles.button}
          />
        ))}
      </View>
      {isFull && (
        <Text variant="secondary" color="onSurfaceVariant" isCentered>
          {t('inspections.photos.full')}
        </Text>
      )}
    </>
  )
}

const createStyles = ({ spacing }) => ({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1 }
})
