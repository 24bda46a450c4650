import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectProgress } from '../../../store/inspections'
import { useStyles } from '../../../styles'
import { Text } from '../../../ui'

/** Shows the progress of the record's photo uploads while they run, and otherwise `fallback`. */
export function UploadProgress({ inspectionId, fallback = null }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const progress = useSelector((state) => selectProgress(state, inspectionId))
  if (!progress) return fallback

  const label = t('inspections.sync.sendingPhoto', progress)
  // The record itself is the first step, and it is complete when the first photo starts.
  const percent = Math.round((100 * progress.photoNumber) / (progress.photoCount + 1))

  return (
    <View accessible role="progressbar" aria-label={label} aria-valuenow={percent} style={styles.progress}>
      <Text variant="secondaryStrong" color="primary" isTabular>
        {label}
      </Text>
      <View style={styles.track}>
        <View style={[styles.indicator, { width: `${percent}%` }]} />
      </View>
    </View>
  )
}

const createStyles = ({ colors, spacing, radius }) => ({
  progress: { gap: spacing.xs },
  track: { borderRadius: radius.pill, backgroundColor: colors.outlineVariant },
  indicator: { height: 4, borderRadius: radius.pill, backgroundColor: colors.primary }
})
