import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'

import { describeError } from '../../../api/describeError'
import { useRemoveMember, useUpdateMember } from '../../../api/members'
import { Button, ConfirmDialog, Notice, Sheet, SwitchRow } from '../../../ui'
import { joinParts } from '../../../tools/text'
import { useDateFormat } from '../../../tools/useDateFormat'
import { ErrorNotice } from '../../components/ErrorNotice'
import { REACHABILITY_APPEARANCE } from './MemberRow'

export function MemberSheet({ site, member, isEditable, isVisible, onClose }) {
  const { userId, displayName, role, reachability, lastReceivedAt } = member
  const { t } = useTranslation()
  const { formatDateTime } = useDateFormat(site.timeZone)
  const update = useUpdateMember()
  const removal = useRemoveMember()
  const [isRemovalVisible, setIsRemovalVisible] = useState(false)

  const lastReceipt = lastReceivedAt
    ? t('members.lastReceived', { time: formatDateTime(lastReceivedAt) })
    : t('members.neverReceived')
  const closeRemoval = () => setIsRemovalVisible(false)

  function openRemoval() {
    onClose()
    setIsRemovalVisible(true)
  }

  return (
    <>
      <Sheet
        isVisible={isVisible}
        onClose={onClose}
        title={displayName}
        subtitle={joinParts(t(`members.roles.${role}`), member.email)}
        footer={
          isEditable && (
            <Button
              variant="danger"
              icon="account-remove-outline"
              label={t('members.remove.open')}
              onPress={openRemoval}
            />
          )
        }
      >
        <Notice
          {...REACHABILITY_APPEARANCE[reachability]}
          title={t(`members.reachability.${reachability}.label`)}
          message={`${t(`members.reachability.${reachability}.message`)}\n${lastReceipt}`}
        />
        {isEditable && (
          <SwitchRow
            title={t('members.resetRight')}
            subtitle={t(role === 'manager' ? 'members.managerResetHint' : 'members.resetRightHint')}
            value={member.canReset}
            disabled={role === 'manager' || update.isPending}
            onValueChange={(canReset) => update.mutate({ siteId: site.id, userId, canReset })}
            style={styles.switchRow}
          />
        )}
        <ErrorNotice error={update.error} />
      </Sheet>
      <ConfirmDialog
        isVisible={isRemovalVisible}
        isDestructive
        title={t('members.remove.title', { name: displayName })}
        message={t('members.remove.message', { site: site.name })}
        error={removal.error && describeError(t, removal.error, 'members.errors')}
        confirmLabel={t('members.remove.submit')}
        isBusy={removal.isPending}
        onConfirm={() => removal.mutate({ siteId: site.id, userId }, { onSuccess: closeRemoval })}
        onCancel={closeRemoval}
      />
    </>
  )
}

const styles = StyleSheet.create({
  switchRow: { paddingHorizontal: 4 }
})
