import { zodResolver } from '@hookform/resolvers/zod'
import { useEffect } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSelector } from 'react-redux'
import * as z from 'zod/mini'

import { useUpdateProfile } from '../../api/account'
import { describeError } from '../../api/describeError'
import { selectUser } from '../../store/session'
import { useStyles } from '../../styles'
import { createTextSchema } from '../../tools/textSchema'
import { Avatar, Button, SectionHeader, Text } from '../../ui'
import { DiscardGuard } from '../components/DiscardGuard'
import { FormField } from '../components/FormField'
import { ScreenLayout } from '../components/ScreenLayout'
import { ScreenScrollView } from '../components/ScreenScrollView'
import { DeleteAccount } from './components/DeleteAccount'

const NAME_CHARACTER_LIMIT = 60
const PROFILE_SCHEMA = z.object({
  displayName: createTextSchema({ characterLimit: NAME_CHARACTER_LIMIT, isRequired: true })
})

export function ProfileScreen({ navigation }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const user = useSelector(selectUser)
  const update = useUpdateProfile()
  const form = useForm({
    resolver: zodResolver(PROFILE_SCHEMA),
    defaultValues: { displayName: user.displayName }
  })

  useEffect(() => {
    if (update.isSuccess) navigation.goBack()
  }, [update.isSuccess, navigation])

  const handleSubmit = form.handleSubmit((values) => update.mutate(values))

  return (
    <ScreenLayout
      title={t('more.profile.title')}
      footer={<Button label={t('common.save')} isBusy={update.isPending} onPress={handleSubmit} />}
    >
      <ScreenScrollView>
        <View style={styles.identity}>
          <Avatar name={user.displayName} size={80} />
          <Text color="onSurfaceVariant" isCentered>
            {user.email}
          </Text>
        </View>
        <FormField
          control={form.control}
          name="displayName"
          label={t('more.profile.name')}
          hint={t('more.profile.nameHint')}
          error={update.error && describeError(t, update.error)}
          characterLimit={NAME_CHARACTER_LIMIT}
          autoComplete="name"
          enterKeyHint="done"
        />
        <SectionHeader title={t('more.profile.account')} />
        <DeleteAccount />
      </ScreenScrollView>
      <DiscardGuard isActive={form.formState.isDirty && !update.isSuccess} />
    </ScreenLayout>
  )
}

const createStyles = ({ spacing }) => ({
  identity: { alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md }
})
