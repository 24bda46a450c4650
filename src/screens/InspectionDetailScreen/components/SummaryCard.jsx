import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useSite } from '../../../api/sites'
import { useStyles, useTheme } from '../../../styles'
import { countResults, ITEM_RESULTS } from '../../../tools/inspections'
import { joinParts } from '../../../tools/text'
import { useDateFormat } from '../../../tools/useDateFormat'
import { Avatar, Card, Divider, Text } from '../../../ui'
import { RESULT_APPEARANCE } from '../../components/inspections/appearance'

export function SummaryCard({ record }) {
  const { t } = useTranslation()
  const { tones } = useTheme()
  const styles = useStyles(createStyles)
  const { formatLongDate, formatDateTime } = useDateFormat(useSite(record.siteId)?.timeZone)
  const changeTimes = joinParts(
    record.createdAt && t('inspections.detail.filed', { time: formatDateTime(record.createdAt) }),
    record.editedAt && t('inspections.detail.edited', { time: formatDateTime(record.editedAt) })
  )

  function renderTotal(result) {
    const total = countResults(record.items, result)
    const tone = total > 0 ? RESULT_APPEARANCE[result].tone : 'neutral'
    return (
      <View key={result} accessible style={styles.total}>
        <Text variant="title" color={tones[tone].foreground} isTabular>
          {total}
        </Text>
        <Text variant="secondary" color="onSurfaceVariant">
          {t(`inspections.result.${result}`)}
        </Text>
      </View>
    )
  }

  return (
    <Card style={styles.card}>
      <View>
        <Text role="heading" variant="title">
          {formatLongDate(record.date)}
        </Text>
        {Boolean(changeTimes) && (
          <Text variant="secondary" color="onSurfaceVariant" isTabular>
            {changeTimes}
          </Text>
        )}
      </View>
      <View accessible style={styles.performer}>
        <Avatar name={record.performerName} />
        <View style={styles.performerTexts}>
          <Text variant="caption" color="onSurfaceVariant">
            {t('inspections.detail.performer')}
          </Text>
          <Text variant="bodyStrong">{record.performerName}</Text>
        </View>
      </View>
      <Divider />
      <View style={styles.totals}>{ITEM_RESULTS.map(renderTotal)}</View>
    </Card>
  )
}

const createStyles = ({ spacing }) => ({
  card: { gap: spacing.md },
  performer: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  performerTexts: { flex: 1 },
  totals: { flexDirection: 'row' },
  total: { flex: 1, alignItems: 'center' }
})
