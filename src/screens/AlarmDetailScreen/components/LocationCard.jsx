import { useNavigation, useRoute } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'

import { useFloorPlanImage } from '../../../api/floorPlans'
import { useStyles, useTheme } from '../../../styles'
import { formatLocation } from '../../../tools/alarms'
import { Card, IconButton, ListGroup, ListRow } from '../../../ui'
import { fitPlanSize, FloorPlanView, hasCoordinates } from '../../components/FloorPlanView'
import { SkeletonBlock } from '../../components/Skeleton'

const MAX_PLAN_HEIGHT = 260
const PLAN_PADDING = 8

function LocationText({ zone, reason }) {
  const { t } = useTranslation()
  return (
    <ListGroup>
      <ListRow icon="map-marker-off-outline" title={formatLocation(t, zone)} subtitle={reason} />
    </ListGroup>
  )
}

function PlanCard({ alarm, otherAlarms }) {
  const { floorPlan } = alarm
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { params } = useRoute()
  const { spacing } = useTheme()
  const styles = useStyles(createStyles)
  const width = useWindowDimensions().width - 2 * (spacing.lg + PLAN_PADDING)
  const { data: imageUri, isError } = useFloorPlanImage(floorPlan)

  const size = fitPlanSize(floorPlan, { width, height: MAX_PLAN_HEIGHT })
  if (isError) return <LocationText zone={alarm.zone} reason={t('alarm.plan.unavailable')} />
  if (!imageUri) return <SkeletonBlock height={size.height + 2 * PLAN_PADDING} />

  return (
    <Card style={styles.card}>
      <FloorPlanView alarm={alarm} otherAlarms={otherAlarms} imageUri={imageUri} size={size} />
      <IconButton
        icon="arrow-expand"
        label={t('alarm.plan.expand')}
        onPress={() => navigation.navigate('FloorPlan', { ...params, floorPlan, imageUri })}
        style={[styles.expand, alarm.zone.x > 0.6 && alarm.zone.y > 0.5 ? styles.left : styles.right]}
      />
    </Card>
  )
}

export function LocationCard({ alarm, otherAlarms }) {
  const { t } = useTranslation()
  if (alarm.floorPlan && hasCoordinates(alarm.zone))
    return <PlanCard alarm={alarm} otherAlarms={otherAlarms} />
  return (
    <LocationText
      zone={alarm.zone}
      reason={t(hasCoordinates(alarm.zone) ? 'alarm.plan.unavailable' : 'alarm.plan.noPosition')}
    />
  )
}

const createStyles = ({ colors, spacing, radius }) => ({
  card: { alignItems: 'center', padding: PLAN_PADDING },
  expand: {
    position: 'absolute',
    bottom: spacing.sm,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: radius.tile,
    backgroundColor: colors.surface
  },
  // The button moves to the left corner when it would cover the pin.
  left: { left: spacing.sm },
  right: { right: spacing.sm }
})
