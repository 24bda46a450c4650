import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Gallery from 'react-native-awesome-gallery'
import { useSharedValue } from 'react-native-reanimated'

import { useStyles } from '../../styles'
import { formatLocation } from '../../tools/alarms'
import { Text } from '../../ui'
import { fitPlanSize, FloorPlanView } from '../components/FloorPlanView'
import { ScreenLayout } from '../components/ScreenLayout'
import { StaleDataBar } from '../components/StaleDataBar'
import { useAlarmContext } from '../components/useAlarmContext'

/** Route params: those of Alarm Detail, with the `floorPlan` and its local `imageUri`. */
export function FloorPlanScreen({ route }) {
  const { alarmId, floorPlan, imageUri } = route.params
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { alarmQuery, otherAlarms } = useAlarmContext(route.params)
  const [viewport, setViewport] = useState(null)
  const zoomScale = useSharedValue(1)
  const alarm = alarmQuery.data

  function handleLayout({ nativeEvent }) {
    setViewport({ width: nativeEvent.layout.width, height: nativeEvent.layout.height })
  }

  function renderPlan({ setImageDimensions }) {
    const size = fitPlanSize(floorPlan, viewport)
    return (
      <View onLayout={() => setImageDimensions(size)} style={styles.page}>
        <FloorPlanView
          alarm={alarm}
          otherAlarms={otherAlarms}
          imageUri={imageUri}
          size={size}
          zoomScale={zoomScale}
        />
      </View>
    )
  }

  return (
    <ScreenLayout
      title={alarm && formatLocation(t, alarm.zone)}
      navigationIcon="close"
      bar={<StaleDataBar query={alarmQuery} />}
      isFireShown={(fire) => fire.id === alarmId}
    >
      <View onLayout={handleLayout} style={styles.viewport}>
        {alarm && viewport && (
          <Gallery
            data={[floorPlan]}
            renderItem={renderPlan}
            containerDimensions={viewport}
            swipeEnabled
            disableVerticalSwipe
            onScaleChange={(scale) => zoomScale.set(scale)}
            style={styles.gallery}
          />
        )}
      </View>
      <Text variant="secondary" color="onSurfaceVariant" isCentered style={styles.hint}>
        {t('alarm.plan.hint')}
      </Text>
    </ScreenLayout>
  )
}

const createStyles = ({ colors, spacing }) => ({
  viewport: { flex: 1, overflow: 'hidden' },
  gallery: { backgroundColor: colors.background },
  page: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  hint: { paddingHorizontal: spacing.xl, paddingVertical: spacing.md }
})
