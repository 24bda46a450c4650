import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import BootSplash from 'react-native-bootsplash'

import { EmptyState } from '../../ui'
import { StandaloneLayout } from '../components/StandaloneLayout'

export function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation()

  useEffect(() => {
    BootSplash.hide()
  }, [])

  return (
    <StandaloneLayout>
      <EmptyState
        icon="alert-circle-outline"
        tone="fault"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
        action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
      />
    </StandaloneLayout>
  )
}
