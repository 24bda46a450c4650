import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { useStyles } from '../../../styles'
import { SectionHeader } from '../../../ui'
import { ScreenList } from '../../components/ScreenList'
import { ZoneRow } from './ZoneRow'

const ATTENTION_STATES = ['alarm', 'fault', 'disabled']

function buildSection(header, zones) {
  if (zones.length === 0) return []
  const rows = zones.map((zone, index) => ({
    key: zone.id,
    zone,
    isFirst: index === 0,
    isLast: index === zones.length - 1
  }))
  return [header, ...rows]
}

/** Lists the zones that need attention by urgency, then the normal ones by floor. */
function buildItems(t, zones) {
  const attentionZones = ATTENTION_STATES.flatMap((state) => zones.filter((zone) => zone.state === state))
  const attentionHeader = {
    key: 'attention',
    title: t('sites.dashboard.needsAttention'),
    detail: t('sites.dashboard.zoneShare', { part: attentionZones.length, count: zones.length })
  }

  const zonesByFloor = new Map(zones.map((zone) => [zone.floor, []]))
  zones.filter((zone) => zone.state === 'normal').forEach((zone) => zonesByFloor.get(zone.floor).push(zone))
  const floorSections = [...zonesByFloor].flatMap(([floor, floorZones]) =>
    buildSection({ key: `floor:${floor}`, title: floor || t('sites.dashboard.unknownFloor') }, floorZones)
  )

  return [...buildSection(attentionHeader, attentionZones), ...floorSections]
}

export function ZoneList({ zones, isStale, ...props }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const items = useMemo(() => buildItems(t, zones), [t, zones])

  function renderItem({ item }) {
    if (!item.zone) return <SectionHeader title={item.title} detail={item.detail} style={styles.header} />
    return <ZoneRow zone={item.zone} isFirst={item.isFirst} isLast={item.isLast} isStale={isStale} />
  }

  return (
    <ScreenList
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => (item.zone ? 'zone' : 'header')}
      renderItem={renderItem}
      {...props}
    />
  )
}

const createStyles = ({ spacing }) => ({
  header: { paddingTop: 20, paddingBottom: spacing.md }
})
