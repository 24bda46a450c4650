import { zodResolver } from '@hookform/resolvers/zod'
import { useEffect } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import * as z from 'zod/mini'

import { describeError } from '../../api/describeError'
import { useJoinSite } from '../../api/sites'
import { FONTS, useStyles } from '../../styles'
import { Button, IconTile, Text } from '../../ui'
import { DiscardGuard } from '../components/DiscardGuard'
import { FormField } from '../components/FormField'
import { ScreenLayout } from '../components/ScreenLayout'
import { ScreenScrollView } from '../components/ScreenScrollView'

function normalizeEnrollmentCode(text) {
  return text
    .normalize('NFKC')
    .replace(/[\s\u200b\u2010-\u2015\u2212-]/g, '')
    .toUpperCase()
}

const ENROLLMENT_SCHEMA = z.object({
  code: z
    .string()
    .check(z.overwrite(normalizeEnrollmentCode), z.regex(/^[A-Z0-9]{8,12}$/, 'sites.add.invalidCode'))
})

export function AddSiteScreen({ navigation }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const enrollment = useJoinSite()
  const form = useForm({ resolver: zodResolver(ENROLLMENT_SCHEMA), defaultValues: { code: '' } })

  useEffect(() => {
    if (enrollment.isSuccess) navigation.goBack()
  }, [enrollment.isSuccess, navigation])

  const handleSubmit = form.handleSubmit(({ code }) => {
    if (!enrollment.isPending) enrollment.mutate(code)
  })

  function handleChangeText() {
    if (enrollment.isError) enrollment.reset()
  }

  return (
    <ScreenLayout
      title={t('sites.add.title')}
      footer={<Button label={t('sites.add.submit')} isBusy={enrollment.isPending} onPress={handleSubmit} />}
    >
      <ScreenScrollView contentContainerStyle={styles.content}>
        <IconTile icon="office-building-plus" tone="primary" size={56} />
        <View style={styles.heading}>
          <Text variant="title">{t('sites.add.heading')}</Text>
          <Text color="onSurfaceVariant">{t('sites.add.message')}</Text>
        </View>
        <FormField
          control={form.control}
          name="code"
          label={t('sites.add.code')}
          hint={t('sites.add.hint')}
          error={enrollment.error && describeError(t, enrollment.error, 'sites.add.errors')}
          autoFocus
          keyboardType="ascii-capable"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          onChangeText={handleChangeText}
          onSubmitEditing={handleSubmit}
          inputStyle={styles.code}
        />
      </ScreenScrollView>
      <DiscardGuard isActive={form.formState.isDirty && !enrollment.isSuccess} />
    </ScreenLayout>
  )
}

const createStyles = ({ spacing }) => ({
  content: { gap: 20, paddingHorizontal: spacing.xl, paddingTop: spacing.lg },
  heading: { gap: spacing.sm },
  code: { fontFamily: FONTS.semiBold, fontSize: 20, letterSpacing: 2 }
})
