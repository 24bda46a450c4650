import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'

import { useStyles } from '../../../styles'
import { useDateFormat } from '../../../tools/useDateFormat'
import { Badge, Card, Text } from '../../../ui'
import { RECEIVER_STATE_APPEARANCE, STALE_NORMAL_APPEARANCE } from '../../components/appearance'
import { SiteHeading } from './SiteHeading'

export function SiteCard({ site, isStale }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  const { formatDateTime } = useDateFormat(site.timeZone)

  const isStaleNormal = isStale && site.receiverState === 'normal'
  const appearance = isStaleNormal ? STALE_NORMAL_APPEARANCE : RECEIVER_STATE_APPEARANCE[site.receiverState]
  const stateLabel = t(`common.receiverState.${isStaleNormal ? 'staleNormal' : site.receiverState}`)

  function describeActivity() {
    if (site.receiverState === 'offline') {
      return site.lastHeartbeat
        ? t('sites.noSignalSince', { time: formatDateTime(site.lastHeartbeat) })
        : t('sites.noSignalYet')
    }
    return site.lastEventAt
      ? t('sites.list.lastEvent', { time: formatDateTime(site.lastEventAt) })
      : t('sites.list.noEvents')
  }

  return (
    <Card
      aria-label={[site.name, stateLabel, describeActivity()].join(', ')}
      onPress={() => navigation.navigate('SiteDashboard', { siteId: site.id })}
      style={styles.card}
    >
      <SiteHeading site={site} badge={<Badge label={stateLabel} {...appearance} />} />
      <Text variant="secondary" color="onSurfaceVariant">
        {describeActivity()}
      </Text>
    </Card>
  )
}

const createStyles = ({ spacing }) => ({
  card: { gap: spacing.sm, marginBottom: spacing.md }
})
