import { Fragment, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, View } from 'react-native'

import { useStyles } from '../../../styles'
import { Icon, Spinner, Text } from '../../../ui'

const UPCOMING_APPEARANCE = { icon: 'circle-outline', color: 'onSurfaceVariant' }
const PASSED_APPEARANCE = { icon: 'circle-slice-8', color: 'onSurfaceVariant' }
const CURRENT_APPEARANCE = {
  pending: { color: 'primary' },
  sent: { color: 'primary' },
  succeeded: { icon: 'check-circle', color: 'normal' },
  failed: { icon: 'close-circle', color: 'fire' }
}

/** Pending, Sent, then Succeeded or Failed. `state` is undefined before a reset is requested. */
export function ResetProgress({ state }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const steps = ['pending', 'sent', state === 'failed' ? 'failed' : 'succeeded']
  const label = t('reset.progress-a11y', { state: t(`reset.states.${state ?? 'idle'}`) })

  useEffect(() => {
    if (state) AccessibilityInfo.announceForAccessibility(label)
  }, [state, label])

  function getAppearance(step, index) {
    if (step === state) return CURRENT_APPEARANCE[step]
    return index < steps.indexOf(state) ? PASSED_APPEARANCE : UPCOMING_APPEARANCE
  }

  return (
    <View accessible role="progressbar" aria-label={label} style={styles.steps}>
      {steps.map((step, index) => {
        const { icon, color } = getAppearance(step, index)
        return (
          <Fragment key={step}>
            {index > 0 && <View style={styles.connector} />}
            <View style={styles.step}>
              <View style={styles.marker}>
                {icon ? <Icon name={icon} size={22} color={color} /> : <Spinner />}
              </View>
              <Text variant={step === state ? 'captionStrong' : 'caption'} color={color}>
                {t(`reset.states.${step}`)}
              </Text>
            </View>
          </Fragment>
        )
      })}
    </View>
  )
}

const createStyles = ({ colors, spacing }) => ({
  steps: { flexDirection: 'row', padding: spacing.sm },
  step: { alignItems: 'center', gap: 2, minWidth: 68 },
  marker: { height: 24, justifyContent: 'center' },
  connector: { flex: 1, height: 2, marginTop: 11, backgroundColor: colors.outlineVariant }
})
