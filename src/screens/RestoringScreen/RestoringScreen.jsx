import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import BootSplash from 'react-native-bootsplash'

import { useDelayedFlag } from '../../tools/useDelayedFlag'
import { EmptyState } from '../../ui'
import { StandaloneLayout } from '../components/StandaloneLayout'

const RESTORE_TIMEOUT_MS = 5000

/** Lies behind the splash screen, and replaces it when secure storage stays unreadable. */
export function RestoringScreen() {
  const { t } = useTranslation()
  const hasTimedOut = useDelayedFlag(true, RESTORE_TIMEOUT_MS)

  useEffect(() => {
    if (hasTimedOut) BootSplash.hide({ fade: true })
  }, [hasTimedOut])

  return (
    <StandaloneLayout>
      {hasTimedOut && (
        <EmptyState
          icon="lock-alert-outline"
          tone="fault"
          title={t('common.restoring.title')}
          message={t('common.restoring.message')}
        />
      )}
    </StandaloneLayout>
  )
}
