import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useStyles } from '../../styles'
import { formatLocation } from '../../tools/alarms'
import { Text, ZoomView } from '../../ui'
import { fitPlanSize, FloorPlanView } from '../components/FloorPlanView'
import { ScreenLayout } from '../components/ScreenLayout'
import { StaleDataBar } from '../components/StaleDataBar'
import { useAlarmContext } from '../components/useAlarmContext'

/** Route params: those of Alarm Detail, with the `floorPlan` and its local `imageUri`. */
export function FloorPlanScreen({ route }) {
  const { alarmId, floorPlan, imageUri } = route.params
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { alarmQuery, otherAlarms } = useAlarmContext(route.params)
  const [viewport, setViewport] = useState(null)
  const alarm = alarmQuery.data

  function handleLayout({ nativeEvent }) {
    setViewport({ width: nativeEvent.layout.width, height: nativeEvent.layout.height })
  }

  return (
    <ScreenLayout
      title={alarm && formatLocation(t, alarm.zone)}
      navigationIcon="close"
      bar={<StaleDataBar query={alarmQuery} />}
      isFireShown={(fire) => fire.id === alarmId}
    >
      <View onLayout={handleLayout} style={styles.viewport}>
        {alarm && viewport && (
          <ZoomView>
            <View style={styles.page}>
              <FloorPlanView
                alarm={alarm}
                otherAlarms={otherAlarms}
                imageUri={imageUri}
                size={fitPlanSize(floorPlan, viewport)}
              />
            </View>
          </ZoomView>
        )}
      </View>
      <Text variant="secondary" color="onSurfaceVariant" isCentered style={styles.hint}>
        {t('alarm.plan.hint')}
      </Text>
    </ScreenLayout>
  )
}

const createStyles = ({ spacing }) => ({
  viewport: { flex: 1 },
  page: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  hint: { paddingHorizontal: spacing.xl, paddingVertical: spacing.md }
})
