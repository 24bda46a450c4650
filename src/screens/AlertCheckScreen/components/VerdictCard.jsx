import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles'
import { Card, IconTile, Text } from '../../../ui'
import { VERDICT_APPEARANCE } from '../../components/verdictAppearance'

export function VerdictCard({ verdict }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)

  return (
    <Card accessible aria-live="polite" style={styles.card}>
      <IconTile {...VERDICT_APPEARANCE[verdict]} size={64} isRound />
      <View style={styles.texts}>
        <Text variant="title">{t(`notifications.check.verdict.${verdict}.title`)}</Text>
        <Text variant="secondary" color="onSurfaceVariant">
          {t(`notifications.check.verdict.${verdict}.message`)}
        </Text>
      </View>
    </Card>
  )
}

const createStyles = ({ spacing }) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.xl },
  texts: { flex: 1, gap: spacing.xs }
})
