import { useState } from 'react'

import { useIsStale } from '../../api/useConnection'
import { QueryContent } from '../components/QueryContent'
import { ScreenLayout } from '../components/ScreenLayout'
import { SkeletonBlock, SkeletonCard } from '../components/Skeleton'
import { StaleDataBar } from '../components/StaleDataBar'
import { useAlarmContext } from '../components/useAlarmContext'
import { getAlarmActions } from './alarmActions'
import { AlarmBody } from './components/AlarmBody'
import { AlarmFooter } from './components/AlarmFooter'
import { getHeaderTone } from './components/AlarmHeader'
import { ConfirmSheet } from './components/ConfirmSheet'
import { CorrectionDialog } from './components/CorrectionDialog'
import { ResetSheet } from './components/ResetSheet'
import { ShareAlarmButton } from './components/ShareAlarmButton'

const SKELETON = (
  <>
    <SkeletonBlock height={96} />
    <SkeletonBlock height={200} />
    <SkeletonCard rowCount={2} hasIcon />
  </>
)

// The key discards an open sheet and its input when the route's params change to another alarm.
export function AlarmDetailScreen({ route }) {
  return <AlarmDetail key={route.params.alarmId} route={route} />
}

function AlarmDetail({ route }) {
  const { alarmQuery, membership, receiver, otherAlarms } = useAlarmContext(route.params)
  const isStale = useIsStale(alarmQuery)
  const [openOverlay, setOpenOverlay] = useState(null)

  const alarm = alarmQuery.error?.status === 404 ? undefined : alarmQuery.data
  const actions = alarm ? getAlarmActions(alarm, membership) : {}
  const resetContext = { alarm, receiver, otherAlarms }
  const handleClose = () => setOpenOverlay(null)

  return (
    <ScreenLayout
      title={alarm?.site.name}
      headerTone={alarm && getHeaderTone(alarm)}
      actions={alarm && <ShareAlarmButton alarm={alarm} />}
      bar={<StaleDataBar query={alarmQuery} isStale={isStale} />}
      footer={
        Object.values(actions).includes(true) && (
          <AlarmFooter {...resetContext} actions={actions} onOpen={setOpenOverlay} />
        )
      }
      isFireShown={(fire) => fire.id === route.params.alarmId}
    >
      <QueryContent query={alarmQuery} skeleton={SKELETON}>
        {() => (
          <>
            <AlarmBody alarm={alarm} receiver={receiver} otherAlarms={otherAlarms} />
            <ConfirmSheet alarm={alarm} isVisible={openOverlay === 'confirm'} onClose={handleClose} />
            <CorrectionDialog alarm={alarm} isVisible={openOverlay === 'correction'} onClose={handleClose} />
            {membership?.canReset && (
              <ResetSheet {...resetContext} isVisible={openOverlay === 'reset'} onClose={handleClose} />
            )}
          </>
        )}
      </QueryContent>
    </ScreenLayout>
  )
}
