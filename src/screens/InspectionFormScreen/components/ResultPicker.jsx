import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles, useTheme } from '../../../styles'
import { ITEM_RESULTS } from '../../../tools/inspections'
import { joinParts } from '../../../tools/text'
import { Icon, Text, Touchable } from '../../../ui'
import { RESULT_APPEARANCE } from '../../components/inspections/appearance'

const SEGMENT_INSET = 3

/** A segmented control for the result of the item named `label`. */
export function ResultPicker({ label, value, onChange }) {
  const { t } = useTranslation()
  const { tones } = useTheme()
  const styles = useStyles(createStyles)

  function renderSegment(result) {
    const { icon, tone } = RESULT_APPEARANCE[result]
    const resultLabel = t(`inspections.result.${result}`)
    const isSelected = result === value
    return (
      <Touchable
        key={result}
        role="radio"
        aria-label={joinParts(resultLabel, label)}
        aria-checked={isSelected}
        onPress={() => onChange(result)}
        style={styles.target}
      >
        <View style={[styles.segment, isSelected && { backgroundColor: tones[tone].foreground }]}>
          {isSelected && <Icon name={icon} size={16} color="surface" />}
          <Text
            variant="secondaryStrong"
            color={isSelected ? 'surface' : 'onSurfaceVariant'}
            style={styles.label}
          >
            {resultLabel}
          </Text>
        </View>
      </Touchable>
    )
  }

  return (
    <View role="radiogroup" style={styles.track}>
      {ITEM_RESULTS.map(renderSegment)}
    </View>
  )
}

const createStyles = ({ colors, spacing, radius, minTargetSize }) => ({
  track: { flexDirection: 'row', borderRadius: radius.control, backgroundColor: colors.surfaceVariant },
  target: { flex: 1, minHeight: minTargetSize, padding: SEGMENT_INSET },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.control - SEGMENT_INSET
  },
  label: { flexShrink: 1 }
})
