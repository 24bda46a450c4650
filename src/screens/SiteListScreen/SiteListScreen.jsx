import { useTranslation } from 'react-i18next'

import { useSites } from '../../api/sites'
import { useIsStale } from '../../api/useConnection'
import { EmptyState, IconButton } from '../../ui'
import { QueryContent } from '../components/QueryContent'
import { ScreenLayout } from '../components/ScreenLayout'
import { ScreenList } from '../components/ScreenList'
import { ScreenScrollView } from '../components/ScreenScrollView'
import { SkeletonCard } from '../components/Skeleton'
import { StaleDataBar } from '../components/StaleDataBar'
import { useIsScrolledToTop } from '../components/useIsScrolledToTop'
import { FireSiteCard } from './components/FireSiteCard'
import { SiteCard } from './components/SiteCard'
import { sortSitesByUrgency } from './sortSitesByUrgency'

const SKELETON = [1, 2, 3].map((key) => <SkeletonCard key={key} rowCount={2} />)

export function SiteListScreen({ navigation }) {
  const { t } = useTranslation()
  const sitesQuery = useSites({ select: sortSitesByUrgency })
  const isStale = useIsStale(sitesQuery)
  const { isScrolledToTop, handleScroll } = useIsScrolledToTop()
  const [firstSite] = sitesQuery.data ?? []

  const addSiteAction = {
    icon: 'plus',
    label: t('sites.add.title'),
    onPress: () => navigation.navigate('AddSite')
  }

  return (
    <ScreenLayout
      isTab
      title={t('common.tabs.sites')}
      actions={firstSite && <IconButton isTonal {...addSiteAction} />}
      bar={<StaleDataBar query={sitesQuery} isStale={isStale} />}
      isFireShown={(fire) =>
        isScrolledToTop && fire.type === 'fire' && firstSite?.openAlarms.some(({ id }) => id === fire.id)
      }
    >
      <QueryContent query={sitesQuery} skeleton={SKELETON}>
        {(sites) =>
          sites.length === 0 ? (
            <ScreenScrollView>
              <EmptyState
                icon="office-building-plus"
                message={t('sites.list.empty')}
                action={addSiteAction}
              />
            </ScreenScrollView>
          ) : (
            <ScreenList
              data={sites}
              keyExtractor={(site) => site.id}
              renderItem={({ item: site }) =>
                site.openFireCount > 0 ? (
                  <FireSiteCard site={site} />
                ) : (
                  <SiteCard site={site} isStale={isStale} />
                )
              }
              onRefresh={sitesQuery.refetch}
              onScroll={handleScroll}
            />
          )
        }
      </QueryContent>
    </ScreenLayout>
  )
}
