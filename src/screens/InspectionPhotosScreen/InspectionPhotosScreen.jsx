import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Gallery from 'react-native-awesome-gallery'

import { useStyles } from '../../styles'
import { IconButton } from '../../ui'
import { PhotoImage } from '../components/inspections/PhotoImage'
import { ScreenLayout } from '../components/ScreenLayout'

export function InspectionPhotosScreen({ navigation, route }) {
  const { photos, initialIndex } = route.params
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const galleryRef = useRef(null)
  const [index, setIndex] = useState(initialIndex)
  const [layout, setLayout] = useState(null)

  function renderPagingButton(icon, label, targetIndex) {
    return (
      <IconButton
        icon={icon}
        label={label}
        disabled={!photos[targetIndex]}
        onPress={() => galleryRef.current.setIndex(targetIndex)}
      />
    )
  }

  function renderPhoto({ item: photo, setImageDimensions }) {
    return (
      <PhotoImage
        photoId={photo.id}
        url={photo.url}
        errorMessage={t('inspections.photos.unavailable')}
        resizeMode="contain"
        onLoad={({ nativeEvent }) => setImageDimensions(nativeEvent.source ?? layout)}
      />
    )
  }

  return (
    <ScreenLayout
      title={t('inspections.photos.position', { photoNumber: index + 1, photoCount: photos.length })}
      navigationIcon="close"
      actions={
        <>
          {renderPagingButton('chevron-left', t('inspections.photos.previous'), index - 1)}
          {renderPagingButton('chevron-right', t('inspections.photos.next'), index + 1)}
        </>
      }
    >
      <View onLayout={(event) => setLayout(event.nativeEvent.layout)} style={styles.viewport}>
        {layout && (
          <Gallery
            ref={galleryRef}
            data={photos}
            keyExtractor={(photo) => photo.id}
            renderItem={renderPhoto}
            initialIndex={initialIndex}
            containerDimensions={{ width: layout.width, height: layout.height }}
            onIndexChange={setIndex}
            onSwipeToClose={navigation.goBack}
            style={styles.gallery}
          />
        )}
      </View>
    </ScreenLayout>
  )
}

const createStyles = ({ colors }) => ({
  viewport: { flex: 1, overflow: 'hidden' },
  gallery: { backgroundColor: colors.background }
})
