import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useDeleteAccount } from '../../../api/account'
import { describeError } from '../../../api/describeError'
import { useSites } from '../../../api/sites'
import { ConfirmDialog, ListGroup, ListRow, Notice } from '../../../ui'
import { UnsentInspectionsNotice } from '../../components/UnsentInspectionsNotice'

export function DeleteAccount() {
  const { t } = useTranslation()
  const deletion = useDeleteAccount()
  const sites = useSites().data ?? []
  const [isDialogVisible, setIsDialogVisible] = useState(false)

  const unmanagedSiteNames = sites.filter((site) => site.isLastManager).map((site) => site.name)

  return (
    <>
      <ListGroup>
        <ListRow
          icon="account-remove-outline"
          tone="fire"
          title={t('more.deleteAccount.title')}
          titleColor="fire"
          trailing={null}
          onPress={() => setIsDialogVisible(true)}
        />
      </ListGroup>
      <ConfirmDialog
        isVisible={isDialogVisible}
        isDestructive
        title={t('more.deleteAccount.question')}
        message={t('more.deleteAccount.message')}
        error={deletion.error && describeError(t, deletion.error)}
        confirmLabel={t('more.deleteAccount.submit')}
        isBusy={deletion.isPending}
        onConfirm={() => deletion.mutate()}
        onCancel={() => setIsDialogVisible(false)}
      >
        {unmanagedSiteNames.length > 0 && (
          <Notice message={t('more.deleteAccount.lastManager', { sites: unmanagedSiteNames.join(', ') })} />
        )}
        <UnsentInspectionsNotice />
      </ConfirmDialog>
    </>
  )
}
