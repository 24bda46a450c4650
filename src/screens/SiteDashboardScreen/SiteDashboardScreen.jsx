import { useTranslation } from 'react-i18next'

import { useDashboard, useSite } from '../../api/sites'
import { useIsStale } from '../../api/useConnection'
import { IconButton } from '../../ui'
import { QueryContent } from '../components/QueryContent'
import { ScreenLayout } from '../components/ScreenLayout'
import { SkeletonBlock, SkeletonCard } from '../components/Skeleton'
import { StaleDataBar } from '../components/StaleDataBar'
import { useIsScrolledToTop } from '../components/useIsScrolledToTop'
import { DashboardSummary } from './components/DashboardSummary'
import { ZoneList } from './components/ZoneList'

const SKELETON = (
  <>
    <SkeletonBlock height={168} />
    <SkeletonBlock height={80} />
    <SkeletonCard rowCount={4} />
  </>
)

export function SiteDashboardScreen({ navigation, route }) {
  const { siteId } = route.params
  const { t } = useTranslation()
  const listedSite = useSite(siteId)
  const dashboardQuery = useDashboard(siteId)
  const isStale = useIsStale(dashboardQuery)
  const { isScrolledToTop, handleScroll } = useIsScrolledToTop()

  return (
    <ScreenLayout
      title={listedSite?.name}
      actions={
        <IconButton
          icon="account-multiple-outline"
          label={t('sites.dashboard.members')}
          onPress={() => navigation.navigate('Members', { siteId })}
        />
      }
      bar={<StaleDataBar query={dashboardQuery} isStale={isStale} />}
      isFireShown={(fire) =>
        isScrolledToTop &&
        fire.type === 'fire' &&
        dashboardQuery.data?.openAlarms.some(({ id }) => id === fire.id)
      }
    >
      <QueryContent query={dashboardQuery} skeleton={SKELETON}>
        {(dashboard) => (
          <ZoneList
            zones={dashboard.zones}
            isStale={isStale || dashboard.receiver.state === 'offline'}
            ListHeaderComponent={<DashboardSummary dashboard={dashboard} isStale={isStale} />}
            onRefresh={dashboardQuery.refetch}
            onScroll={handleScroll}
          />
        )}
      </QueryContent>
    </ScreenLayout>
  )
}
