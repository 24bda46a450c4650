import { zodResolver } from '@hookform/resolvers/zod'
import { useEffect, useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { BackHandler, StyleSheet, View } from 'react-native'
import * as z from 'zod/mini'

import { useRequestLoginCode, useSignIn } from '../../../api/account'
import { describeError } from '../../../api/describeError'
import { FONTS } from '../../../styles'
import { useNow } from '../../../tools/useNow'
import { Button } from '../../../ui'
import { ErrorNotice } from '../../components/ErrorNotice'
import { FormField } from '../../components/FormField'
import { FormHeading } from './FormHeading'

const RESEND_DELAY_MS = 30_000

/** Returns the six digits in typed or pasted `text`, or an empty string. */
function extractLoginCode(text) {
  const match = text.normalize('NFKC').match(/\b(\d{3})[\s-]?(\d{3})\b/)
  return match ? match[1] + match[2] : ''
}

const CODE_SCHEMA = z.object({
  code: z.string().check(z.overwrite(extractLoginCode), z.minLength(1, 'signIn.incompleteCode'))
})

export function CodeForm({ email, onChangeEmail }) {
  const { t } = useTranslation()
  const signIn = useSignIn()
  const codeRequest = useRequestLoginCode()
  const form = useForm({ resolver: zodResolver(CODE_SCHEMA), defaultValues: { code: '' } })
  const [sentAt, setSentAt] = useState(Date.now)
  const resendDelaySec = Math.ceil((sentAt + RESEND_DELAY_MS - useNow()) / 1000)

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onChangeEmail()
      return true
    })
    return () => subscription.remove()
  }, [onChangeEmail])

  const handleSubmit = form.handleSubmit(({ code }) => {
    if (!signIn.isPending) signIn.mutate({ email, code })
  })

  function handleChangeText(text) {
    if (extractLoginCode(text)) handleSubmit()
  }

  function handleResend() {
    codeRequest.mutate(email, {
      onSuccess() {
        setSentAt(Date.now())
        signIn.reset()
        form.reset()
      }
    })
  }

  return (
    <>
      <FormHeading title={t('signIn.codeTitle')} message={t('signIn.codeMessage', { email })} />
      <FormField
        control={form.control}
        name="code"
        label={t('signIn.code')}
        error={signIn.error && describeError(t, signIn.error, 'signIn.errors')}
        hint={codeRequest.isSuccess && t('signIn.codeResent')}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
        inputStyle={styles.code}
      />
      <ErrorNotice error={codeRequest.error} keyPrefix="signIn.errors" />
      <Button label={t('signIn.submit')} isBusy={signIn.isPending} onPress={handleSubmit} />
      <View>
        <Button
          variant="text"
          isCompact
          label={resendDelaySec > 0 ? t('signIn.resendIn', { seconds: resendDelaySec }) : t('signIn.resend')}
          disabled={resendDelaySec > 0}
          isBusy={codeRequest.isPending}
          onPress={handleResend}
        />
        <Button variant="text" isCompact label={t('signIn.changeEmail')} onPress={onChangeEmail} />
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  code: { fontFamily: FONTS.bold, fontSize: 28, letterSpacing: 8, textAlign: 'center' }
})
