import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles'
import { formatIsoDate } from '../../../tools/dates'
import { countResults } from '../../../tools/inspections'
import { joinParts } from '../../../tools/text'
import { useDateFormat } from '../../../tools/useDateFormat'
import { Badge, Icon, Text, Touchable } from '../../../ui'
import { RESULT_APPEARANCE, SYNC_APPEARANCE } from '../../components/inspections/appearance'
import { UploadProgress } from '../../components/inspections/UploadProgress'

export const InspectionRow = memo(function InspectionRow({ record }) {
  const { t, i18n } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  const { formatLongDate } = useDateFormat()

  const failCount = countResults(record.items, 'fail')
  const passLabel = t('inspections.resultCount.pass', { total: countResults(record.items, 'pass') })
  const failLabel = t('inspections.resultCount.fail', { total: failCount })
  const syncLabel = t(`inspections.sync.${record.syncState}`)
  const isSent = record.syncState === 'sent'

  function renderCount(label, { icon, tone = 'onSurfaceVariant' }) {
    return (
      <View style={styles.count}>
        {icon && <Icon name={icon} size={16} color={tone} />}
        <Text variant="secondary" color={tone} isTabular>
          {label}
        </Text>
      </View>
    )
  }

  return (
    <Touchable
      aria-label={joinParts(
        record.performerName,
        formatLongDate(record.date),
        passLabel,
        failLabel,
        syncLabel
      )}
      onPress={() =>
        navigation.navigate('InspectionDetail', { siteId: record.siteId, inspectionId: record.id })
      }
      style={styles.row}
    >
      <View style={styles.date}>
        <Text variant="subtitle" isTabular>
          {Number(record.date.slice(-2))}
        </Text>
        <Text variant="caption" color="onSurfaceVariant">
          {formatIsoDate(record.date, i18n.language, { weekday: 'short' })}
        </Text>
      </View>
      <View style={styles.texts}>
        <Text variant="bodyStrong">{record.performerName}</Text>
        <View style={styles.counts}>
          {renderCount(passLabel, RESULT_APPEARANCE.pass)}
          {renderCount(failLabel, failCount > 0 ? RESULT_APPEARANCE.fail : {})}
        </View>
        {!isSent && (
          <UploadProgress
            inspectionId={record.id}
            fallback={<Badge {...SYNC_APPEARANCE[record.syncState]} label={syncLabel} style={styles.badge} />}
          />
        )}
      </View>
      {isSent && (
        <View style={styles.sentState}>
          <Icon name={SYNC_APPEARANCE.sent.icon} size={20} color="onSurfaceVariant" />
          <Text variant="caption" color="onSurfaceVariant">
            {syncLabel}
          </Text>
        </View>
      )}
    </Touchable>
  )
})

const createStyles = ({ colors, spacing, radius }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md
  },
  date: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    minWidth: 48,
    padding: spacing.xs,
    borderRadius: radius.tile,
    backgroundColor: colors.surfaceVariant
  },
  texts: { flex: 1, gap: spacing.xs },
  counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  count: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  badge: { alignSelf: 'flex-start' },
  sentState: { alignItems: 'center' }
})
