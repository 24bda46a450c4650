import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles'
import { Badge, Icon, ListGroup, SectionHeader, Text } from '../../../ui'

function ChoiceBadges({ wrongActions, correctAction }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const wrongLabels = wrongActions.map((action) => t(`training.actions.${action}`))
  const correctLabel = t(`training.actions.${correctAction}`)
  const spokenLabel = t('training.result.choices-a11y', {
    wrongActions: wrongLabels.join(', '),
    correctAction: correctLabel
  })

  return (
    <View accessible role="group" aria-label={spokenLabel} style={styles.row}>
      {wrongLabels.map((label) => (
        <Badge key={label} tone="fault" icon="close" label={label} />
      ))}
      <Icon name="arrow-right" size={18} color="onSurfaceVariant" />
      <Badge tone="normal" icon="check" label={correctLabel} />
    </View>
  )
}

function StepReview({ step, stepIndex, wrongActions, isDangerous }) {
  const { t, i18n } = useTranslation()
  const styles = useStyles(createStyles)

  return (
    <View style={styles.review}>
      <View style={[styles.row, styles.heading]}>
        <Text variant="secondaryStrong" color="onSurfaceVariant">
          {t('training.result.step', { number: stepIndex + 1 })}
        </Text>
        {isDangerous && <Badge tone="fire" icon="alert" label={t('training.result.dangerous')} />}
        {!wrongActions && (
          <Badge tone="normal" icon="check" label={t(`training.actions.${step.correctAction}`)} />
        )}
      </View>
      {wrongActions && (
        <>
          <Text variant="secondary" color="onSurfaceVariant">
            {step.cue[i18n.language]}
          </Text>
          <ChoiceBadges wrongActions={wrongActions} correctAction={step.correctAction} />
        </>
      )}
      <Text>{step.reason[i18n.language]}</Text>
    </View>
  )
}

function ReviewSection({ title, reviews }) {
  if (reviews.length === 0) return null
  return (
    <>
      <SectionHeader title={title} />
      <ListGroup>
        {reviews.map((review) => (
          <StepReview key={review.stepIndex} {...review} />
        ))}
      </ListGroup>
    </>
  )
}

export function StepReviews({ steps, wrongSteps }) {
  const { t } = useTranslation()
  const reviews = steps.map((step, stepIndex) => ({
    step,
    stepIndex,
    ...wrongSteps.find((wrongStep) => wrongStep.stepIndex === stepIndex)
  }))

  return (
    <>
      <ReviewSection
        title={t('training.result.toReview')}
        reviews={reviews.filter((review) => review.wrongActions)}
      />
      <ReviewSection
        title={t('training.result.doneRight')}
        reviews={reviews.filter((review) => !review.wrongActions)}
      />
    </>
  )
}

const createStyles = ({ spacing }) => ({
  review: { gap: spacing.sm, padding: spacing.lg },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  heading: { justifyContent: 'space-between' }
})
