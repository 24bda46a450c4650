import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Linking, View } from 'react-native'

import { useStyles } from '../../../styles'
import { Button, Notice } from '../../../ui'

export function EmergencyActions({ siteId }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  const [hasDialFailed, setHasDialFailed] = useState(false)

  const handleCall = () => Linking.openURL('tel:119').catch(() => setHasDialFailed(true))

  return (
    <>
      <View style={styles.actions}>
        <Button
          variant="surface"
          icon="cctv"
          label={t('alarm.openCamera')}
          onPress={() => navigation.navigate('LiveCamera', { siteId })}
          style={styles.action}
        />
        <Button
          variant="surface"
          color="fire"
          icon="phone"
          label={t('alarm.call')}
          onPress={handleCall}
          style={styles.action}
        />
      </View>
      {hasDialFailed && <Notice tone="fire" icon="phone-off" message={t('alarm.dialFailed')} />}
    </>
  )
}

const createStyles = ({ spacing }) => ({
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 }
})
