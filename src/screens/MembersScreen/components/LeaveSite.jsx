import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { describeError } from '../../../api/describeError'
import { useRemoveMember } from '../../../api/members'
import { ConfirmDialog, ListGroup, ListRow } from '../../../ui'

export function LeaveSite({ site }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const removal = useRemoveMember({ onRemoved: () => navigation.popToTop() })
  const [isDialogVisible, setIsDialogVisible] = useState(false)

  return (
    <>
      <ListGroup>
        <ListRow
          icon="exit-to-app"
          title={t('members.leave.open')}
          titleColor={site.isLastManager ? 'onSurfaceVariant' : 'onSurface'}
          subtitle={site.isLastManager && t('members.errors.last_manager')}
          trailing={null}
          disabled={site.isLastManager}
          onPress={() => setIsDialogVisible(true)}
        />
      </ListGroup>
      <ConfirmDialog
        isVisible={isDialogVisible}
        isDestructive
        title={t('members.leave.title', { site: site.name })}
        message={t(site.isLastAlertedMember ? 'members.leave.lastAlerted' : 'members.leave.message')}
        error={removal.error && describeError(t, removal.error, 'members.errors')}
        confirmLabel={t('members.leave.submit')}
        isBusy={removal.isPending}
        onConfirm={() => removal.mutate({ siteId: site.id, userId: site.membership.userId })}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  )
}
