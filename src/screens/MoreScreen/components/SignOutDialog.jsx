import { useTranslation } from 'react-i18next'

import { useSignOut } from '../../../api/account'
import { ConfirmDialog } from '../../../ui'
import { UnsentInspectionsNotice } from '../../components/UnsentInspectionsNotice'

export function SignOutDialog(props) {
  const { t } = useTranslation()
  const signOut = useSignOut()

  return (
    <ConfirmDialog
      isDestructive
      title={t('more.signOut.question')}
      message={t('more.signOut.message')}
      confirmLabel={t('more.signOut.title')}
      isBusy={signOut.isPending}
      onConfirm={() => signOut.mutate()}
      {...props}
    >
      <UnsentInspectionsNotice />
    </ConfirmDialog>
  )
}
