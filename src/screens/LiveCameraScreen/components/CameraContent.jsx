import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'

import { useIsOnline } from '../../../api/useConnection'
import { ThemeProvider, THEMES, useStyles } from '../../../styles'
import { useDateFormat } from '../../../tools/useDateFormat'
import { ListGroup, SectionHeader, Text, ZoomView } from '../../../ui'
import { AlarmRow } from '../../components/AlarmRow'
import { ScreenScrollView } from '../../components/ScreenScrollView'
import { useStreamStatus } from '../useStreamStatus'
import { Snapshot } from './Snapshot'
import { StatusBadge } from './StatusBadge'
import { StatusCard } from './StatusCard'
import { StreamPlayer } from './StreamPlayer'

const MAX_ALARM_ROW_COUNT = 20

/**
 * @param {object} props
 * @param {import('../../../api/cameras').CameraFeed} props.feed
 * @param {number} props.fetchedAt The timestamp of the response that held `feed`.
 */
export function CameraContent({ dashboard: { site, openAlarms }, feed, fetchedAt, isVisible }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { width, height } = useWindowDimensions()
  const { formatDateTime, formatExactDateTime } = useDateFormat(site.timeZone)
  const isOnline = useIsOnline()
  const hasPlayer = isVisible && Boolean(feed.streamUrl)
  const stream = useStreamStatus(hasPlayer)

  useEffect(() => {
    if (!isVisible) return undefined
    activateKeepAwake()
    return deactivateKeepAwake
  }, [isVisible])

  function getStatus() {
    if (!feed.streamUrl) return 'snapshotsOnly'
    return isOnline || stream.status === 'live' ? stream.status : 'offline'
  }

  const status = getStatus()
  const snapshotTime = feed.snapshotAt && formatExactDateTime(feed.snapshotAt)
  const hasPicture = status === 'live' || Boolean(feed.snapshotUrl)
  const isLandscape = width > height

  return (
    <View style={isLandscape ? styles.row : styles.column}>
      <View style={[styles.viewer, isLandscape ? styles.landscapeViewer : styles.portraitViewer]}>
        <ThemeProvider theme={THEMES.dark}>
          <ZoomView isEnabled={hasPicture}>
            {hasPlayer && <StreamPlayer feed={feed} fetchedAt={fetchedAt} onFrame={stream.recordFrame} />}
            <Snapshot url={feed.snapshotUrl} retryKey={fetchedAt} isHidden={status === 'live'} />
          </ZoomView>
          <StatusBadge status={status} snapshotTime={snapshotTime} />
        </ThemeProvider>
      </View>
      <View style={isLandscape ? styles.sidebar : styles.column}>
        <ScreenScrollView>
          <SectionHeader title={site.name} />
          <StatusCard
            status={status}
            snapshotAt={feed.snapshotAt}
            snapshotTime={snapshotTime}
            hasIcon={!isLandscape}
          />
          {!isLandscape && openAlarms.length > 0 && (
            <>
              <SectionHeader title={t('camera.openAlarms')} detail={String(openAlarms.length)} />
              <ListGroup>
                {openAlarms.slice(0, MAX_ALARM_ROW_COUNT).map((alarm) => (
                  <AlarmRow key={alarm.id} alarm={alarm} time={formatDateTime(alarm.occurredAt)} />
                ))}
              </ListGroup>
            </>
          )}
          {!isLandscape && hasPicture && (
            <Text variant="secondary" color="onSurfaceVariant" isCentered>
              {t('camera.hint')}
            </Text>
          )}
        </ScreenScrollView>
      </View>
    </View>
  )
}

const createStyles = ({ colors }) => ({
  row: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  viewer: { backgroundColor: colors.scrim },
  portraitViewer: { width: '100%', aspectRatio: 6 / 5, maxHeight: '60%' },
  landscapeViewer: { flex: 1 },
  sidebar: { width: 208 }
})
