import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { useIsOnline } from '../../../api/useConnection'
import { Badge, ListRow, Notice } from '../../../ui'
import { RECEIVER_STATE_APPEARANCE } from '../../components/appearance'
import { describeResetFailure } from '../../components/describeResetFailure'

/** How a reset ended, with the receiver's current state: a zone can alarm again at once. */
export function ResetResult({ hasSucceeded, failureReason, receiver }) {
  const { t } = useTranslation()
  const isOnline = useIsOnline()

  return (
    <>
      {hasSucceeded ? (
        <Notice tone="normal" icon="check-circle" message={t('reset.succeededAdvice')} />
      ) : (
        <Notice tone="fire" icon="alert-circle" message={describeResetFailure(t, failureReason)} />
      )}
      {isOnline && receiver && (
        <ListRow
          style={styles.receiverRow}
          title={t('reset.receiverNow')}
          trailing={
            <Badge
              label={t(`common.receiverState.${receiver.state}`)}
              {...RECEIVER_STATE_APPEARANCE[receiver.state]}
            />
          }
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  receiverRow: { minHeight: 0, paddingHorizontal: 4, paddingVertical: 4 }
})
