import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'

import { useStartChecking } from '../../../api/alarms'
import { useIsOnline } from '../../../api/useConnection'
import { selectUser } from '../../../store/session'
import { useStyles } from '../../../styles'
import { Button, Text } from '../../../ui'
import { ErrorNotice } from '../../components/ErrorNotice'
import { predictResetRefusal } from '../alarmActions'
import { EmergencyCallButton } from '../../components/EmergencyCallButton'

export function AlarmFooter({ alarm, receiver, otherAlarms, actions, onOpen }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const userId = useSelector(selectUser)?.id
  const isOnline = useIsOnline()
  const checking = useStartChecking(alarm.id)

  const canStartChecking =
    alarm.status === 'active' && !alarm.checkingMembers.some((member) => member.userId === userId)
  const refusal = actions.hasReset ? predictResetRefusal({ alarm, receiver, otherAlarms, isOnline }) : null
  const hint = isOnline ? refusal && t(`reset.refusals.${refusal.code}`) : t('alarm.offlineHint')

  return (
    <>
      {canStartChecking && <ErrorNotice error={checking.error} />}
      {actions.hasConfirm && (
        <View style={styles.row}>
          {canStartChecking && (
            <Button
              variant="tonal"
              label={t('alarm.startChecking')}
              disabled={!isOnline}
              isBusy={checking.isPending}
              onPress={() => checking.mutate()}
              style={styles.rowButton}
            />
          )}
          <Button
            label={t('alarm.confirm.open')}
            disabled={!isOnline}
            onPress={() => onOpen('confirm')}
            style={styles.rowButton}
          />
        </View>
      )}
      {actions.hasCall && <EmergencyCallButton variant="fireFill" />}
      {actions.hasCorrection && (
        <Button
          variant="danger"
          isCompact
          icon="fire"
          label={t('alarm.correction.open')}
          disabled={!isOnline}
          onPress={() => onOpen('correction')}
        />
      )}
      {actions.hasReset && (
        <Button
          variant={actions.hasCall ? 'tonal' : 'primary'}
          isCompact={actions.hasCall || Boolean(refusal)}
          icon={refusal ? 'lock-outline' : 'restore'}
          label={t('reset.open')}
          disabled={Boolean(refusal)}
          onPress={() => onOpen('reset')}
        />
      )}
      {hint && (
        <Text variant="caption" color="onSurfaceVariant" isCentered>
          {hint}
        </Text>
      )}
    </>
  )
}

const createStyles = ({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.sm },
  rowButton: { flex: 1 }
})
