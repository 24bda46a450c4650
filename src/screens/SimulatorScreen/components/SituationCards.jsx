import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, View } from 'react-native'

import { endsWithReset } from '../../../simulator'
import { useStyles, useTheme } from '../../../styles'
import { Icon, Text } from '../../../ui'

const VERDICT_APPEARANCES = {
  correct: { tone: 'normal', icon: 'check-circle' },
  safe: { tone: 'primary', icon: 'lightbulb-on' },
  wrong: { tone: 'fault', icon: 'lightbulb-on' },
  dangerous: { tone: 'fire', icon: 'alert' }
}

function CardBanner({ tone, icon, title, message }) {
  const { foreground, background } = useTheme().tones[tone]
  const styles = useStyles(createStyles)
  return (
    <View style={[styles.banner, { backgroundColor: background }]}>
      <Icon name={icon} size={18} color={foreground} />
      <Text variant="secondary" color={foreground} style={styles.bannerText}>
        {Boolean(title) && (
          <Text variant="secondaryStrong" color={foreground} style={styles.bannerText}>{`${title} `}</Text>
        )}
        {message}
      </Text>
    </View>
  )
}

export function BriefingCard({ scenario }) {
  const { t, i18n } = useTranslation()
  const styles = useStyles(createStyles)
  return (
    <View style={styles.card}>
      <View style={styles.texts}>
        <Text role="heading" variant="bodyStrong">
          {t('training.run.briefing')}
        </Text>
        <Text>{scenario.briefing[i18n.language]}</Text>
      </View>
      <CardBanner tone="primary" icon="school" message={t('training.run.safetyNote')} />
    </View>
  )
}

/** The current cue, below the reason for the previous answer or above the hint for this one. */
export function StepCard({ scenario, progress, isCompact }) {
  const { t, i18n } = useTranslation()
  const styles = useStyles(createStyles)

  const step = scenario.steps[progress.stepIndex]
  const closingKey = endsWithReset(scenario) ? 'training.run.afterReset' : 'training.run.afterCall'
  const situation = step ? step.cue[i18n.language] : t(closingKey)

  const attempt = progress.attempts.at(-1)
  const hasReason = attempt?.verdict === 'correct'
  const hasHint = Boolean(attempt) && !hasReason
  const title = attempt && t(`training.run.verdict.${attempt.verdict}`)
  const message = attempt && scenario.steps[attempt.stepIndex][hasHint ? 'hint' : 'reason'][i18n.language]
  const feedback = attempt && (
    <CardBanner {...VERDICT_APPEARANCES[attempt.verdict]} title={title} message={message} />
  )

  const announcement = [title, message, !hasHint && situation].filter(Boolean).join(' ')
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement)
  }, [announcement, attempt])

  return (
    <View style={styles.card}>
      {hasReason && feedback}
      <View style={styles.texts}>
        <Text style={isCompact && styles.compactText}>{situation}</Text>
        {step && !hasHint && (
          <Text variant="bodyStrong" style={isCompact && styles.compactText}>
            {t(attempt ? 'training.run.nextPrompt' : 'training.run.firstPrompt')}
          </Text>
        )}
      </View>
      {hasHint && feedback}
    </View>
  )
}

const createStyles = ({ colors, spacing, radius }) => ({
  card: { overflow: 'hidden', borderRadius: radius.card, backgroundColor: colors.surface },
  texts: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  compactText: { fontSize: 15, lineHeight: 20 },
  banner: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 10 },
  bannerText: { flex: 1, lineHeight: 18 }
})
