import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles'
import { IconTile, Touchable } from '../../../ui'
import { PhotoImage } from './PhotoImage'

/** Thumbnails that open the gallery. With `onRemove`, each has a remove button. */
export function PhotoGrid({ photos, onRemove }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles(createStyles)

  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={photo.id} style={styles.cell}>
          <Touchable
            aria-label={t('inspections.photos.position', {
              photoNumber: index + 1,
              photoCount: photos.length
            })}
            onPress={() => navigation.navigate('InspectionPhotos', { photos, initialIndex: index })}
            style={styles.thumbnail}
          >
            <PhotoImage photoId={photo.id} url={photo.thumbnailUrl} />
          </Touchable>
          {onRemove && (
            <Touchable
              aria-label={t('inspections.photos.remove', { photoNumber: index + 1 })}
              onPress={() => onRemove(photo.id)}
              style={styles.remove}
            >
              <IconTile icon="close" size={28} isRound />
            </Touchable>
          )}
        </View>
      ))}
    </View>
  )
}

const createStyles = ({ colors, spacing, radius, minTargetSize }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  thumbnail: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.surfaceVariant
  },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: minTargetSize,
    height: minTargetSize,
    alignItems: 'center',
    justifyContent: 'center'
  }
})
