import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../../styles'
import { formatLocation } from '../../../tools/alarms'
import { joinParts } from '../../../tools/text'
import { Badge, Icon, ListGroupItem, Text } from '../../../ui'
import { STALE_NORMAL_APPEARANCE, ZONE_STATE_APPEARANCE } from '../../components/appearance'

export const ZoneRow = memo(function ZoneRow({ zone, isFirst, isLast, isStale }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)

  const isNormal = zone.state === 'normal'
  const location = formatLocation(t, zone)
  const stateLabel =
    isNormal && isStale ? t('common.receiverState.staleNormal') : t(`common.zoneState.${zone.state}`)

  return (
    <ListGroupItem isFirst={isFirst} isLast={isLast}>
      <View
        accessible
        aria-label={joinParts(t('common.zoneNumber', { number: zone.number }), location, stateLabel)}
        style={styles.row}
      >
        <Text variant="secondaryStrong" color="onSurfaceVariant" isTabular style={styles.number}>
          {zone.number}
        </Text>
        <Text style={styles.name}>{(isNormal && zone.name) || location}</Text>
        {isNormal ? (
          <View style={styles.normalState}>
            <Icon
              name={isStale ? STALE_NORMAL_APPEARANCE.icon : 'check'}
              size={16}
              color={isStale ? 'onSurfaceVariant' : 'normal'}
            />
            <Text variant="secondary" color="onSurfaceVariant">
              {stateLabel}
            </Text>
          </View>
        ) : (
          <Badge label={stateLabel} {...ZONE_STATE_APPEARANCE[zone.state]} />
        )}
      </View>
    </ListGroupItem>
  )
})

const createStyles = ({ spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md
  },
  number: { minWidth: 22 },
  name: { flex: 1 },
  normalState: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs }
})
