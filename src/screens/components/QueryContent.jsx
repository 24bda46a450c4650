import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { describeError } from '../../api/describeError'
import { useIsOnline } from '../../api/useConnection'
import { useStyles } from '../../styles'
import { EmptyState } from '../../ui'
import { ScreenScrollView } from './ScreenScrollView'

/** Renders `children(data)`, or else the loading, offline, error or not-found state of `query`. */
export function QueryContent({ query, skeleton, children }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const styles = useStyles(createStyles)
  const isOnline = useIsOnline()

  function getFailureProps() {
    const retryAction = { label: t('common.retry'), isBusy: query.isFetching, onPress: () => query.refetch() }
    if (query.error?.status === 404) {
      return {
        icon: 'eye-off-outline',
        title: t('common.notFound.title'),
        message: t('common.errors.not_found'),
        action: { label: t('common.back'), onPress: () => navigation.goBack() }
      }
    }
    if (query.data !== undefined) return null
    if (!isOnline) {
      return {
        icon: 'cloud-off-outline',
        title: t('common.offline.title'),
        message: t('common.offline.message'),
        action: retryAction
      }
    }
    if (query.isError) {
      return {
        icon: 'alert-circle-outline',
        title: t('common.loadFailed.title'),
        message: describeError(t, query.error),
        action: retryAction
      }
    }
    return null
  }

  const failureProps = getFailureProps()
  if (failureProps) {
    return (
      <ScreenScrollView>
        <EmptyState tone="neutral" {...failureProps} />
      </ScreenScrollView>
    )
  }
  if (query.data !== undefined) return children(query.data)
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeleton}>
      {skeleton}
    </View>
  )
}

const createStyles = ({ spacing }) => ({
  skeleton: { flex: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm, overflow: 'hidden' }
})
