import { useTranslation } from 'react-i18next'
import { Image, StyleSheet, View } from 'react-native'

import { formatLocation } from '../../tools/alarms'
import { PlanPin } from './PlanPin'

export const hasCoordinates = (zone) => Number.isFinite(zone.x) && Number.isFinite(zone.y)

/** The largest size with the aspect ratio of `floorPlan` that fits within `bounds`. */
export function fitPlanSize(floorPlan, bounds) {
  const scale = Math.min(bounds.width / floorPlan.width, bounds.height / floorPlan.height)
  return { width: floorPlan.width * scale, height: floorPlan.height * scale }
}

/** The floor plan of `alarm` with its pin, and smaller pins for the `otherAlarms` on that floor. */
export function FloorPlanView({ alarm, otherAlarms, imageUri, size }) {
  const { t } = useTranslation()
  const floorAlarms = otherAlarms.filter(
    ({ zone }) => zone.floor === alarm.zone.floor && hasCoordinates(zone)
  )

  return (
    <View
      accessible
      role="img"
      aria-label={t('alarm.plan.label-a11y', { location: formatLocation(t, alarm.zone) })}
      style={size}
    >
      <Image source={{ uri: imageUri }} fadeDuration={0} resizeMethod="scale" style={[styles.image, size]} />
      {floorAlarms.map((floorAlarm) => (
        <PlanPin key={floorAlarm.id} alarm={floorAlarm} isSecondary />
      ))}
      <PlanPin alarm={alarm} />
    </View>
  )
}

const styles = StyleSheet.create({
  image: { borderRadius: 12, backgroundColor: '#FFFFFF' }
})
