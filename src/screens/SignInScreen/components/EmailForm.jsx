import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'
import * as z from 'zod/mini'

import { useRequestLoginCode } from '../../../api/account'
import { selectSessionEndReason } from '../../../store/session'
import { useStyles } from '../../../styles'
import { Button, Notice, Text } from '../../../ui'
import { ErrorNotice } from '../../components/ErrorNotice'
import { FormField } from '../../components/FormField'
import { FormHeading } from './FormHeading'

const EMAIL_SCHEMA = z.object({
  email: z.pipe(z.string().check(z.normalize('NFKC'), z.trim()), z.email('signIn.invalidEmail'))
})

export function EmailForm({ defaultEmail, onCodeSent }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const hasSessionExpired = useSelector(selectSessionEndReason) === 'expired'
  const codeRequest = useRequestLoginCode()
  const form = useForm({ resolver: zodResolver(EMAIL_SCHEMA), defaultValues: { email: defaultEmail } })

  const isEmailRefused = codeRequest.error?.status === 422
  const sendError = isEmailRefused ? null : codeRequest.error

  const handleSubmit = form.handleSubmit(({ email }) => {
    if (!codeRequest.isPending) codeRequest.mutate(email, { onSuccess: () => onCodeSent(email) })
  })

  return (
    <>
      <FormHeading title={t('signIn.title')} message={t('signIn.message')} />
      {hasSessionExpired && <Notice icon="bell-off" message={t('signIn.sessionExpired')} />}
      <FormField
        control={form.control}
        name="email"
        label={t('signIn.email')}
        error={isEmailRefused ? t('signIn.invalidEmail') : undefined}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={handleSubmit}
      />
      <ErrorNotice error={sendError} keyPrefix="signIn.errors" />
      <Button
        label={sendError ? t('common.retry') : t('signIn.sendCode')}
        isBusy={codeRequest.isPending}
        onPress={handleSubmit}
      />
      <Text variant="secondary" color="onSurfaceVariant" isCentered style={styles.footnote}>
        {t('signIn.footnote')}
      </Text>
    </>
  )
}

const createStyles = ({ spacing }) => ({
  footnote: { marginTop: 'auto', paddingTop: spacing.lg, paddingHorizontal: spacing.lg }
})
