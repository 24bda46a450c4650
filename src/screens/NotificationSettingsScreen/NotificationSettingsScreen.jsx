import { useTranslation } from 'react-i18next'

import { useSites } from '../../api/sites'
import { SectionHeader } from '../../ui'
import { AlertStatusRow } from '../components/AlertStatusRow'
import { QueryContent } from '../components/QueryContent'
import { ScreenLayout } from '../components/ScreenLayout'
import { ScreenScrollView } from '../components/ScreenScrollView'
import { SkeletonCard } from '../components/Skeleton'
import { StaleDataBar } from '../components/StaleDataBar'
import { SiteSwitches } from './components/SiteSwitches'
import { SoundPicker } from './components/SoundPicker'

export function NotificationSettingsScreen() {
  const { t } = useTranslation()
  const sitesQuery = useSites()

  const skeleton = (
    <>
      <SkeletonCard hasIcon />
      <SkeletonCard rowCount={2} />
      <SkeletonCard hasIcon rowCount={3} />
    </>
  )

  return (
    <ScreenLayout title={t('notifications.settings.title')} bar={<StaleDataBar query={sitesQuery} />}>
      <QueryContent query={sitesQuery} skeleton={skeleton}>
        {(sites) => (
          <ScreenScrollView>
            <AlertStatusRow sites={sites} />
            <SectionHeader title={t('notifications.settings.sites')} />
            <SiteSwitches sites={sites} />
            <SectionHeader title={t('notifications.settings.sound')} />
            <SoundPicker />
          </ScreenScrollView>
        )}
      </QueryContent>
    </ScreenLayout>
  )
}
