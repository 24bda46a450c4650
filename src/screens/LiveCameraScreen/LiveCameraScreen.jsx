import { useTranslation } from 'react-i18next'

import { useCameraFeed } from '../../api/cameras'
import { useDashboard } from '../../api/sites'
import { useIsScreenVisible } from '../../tools/useIsScreenVisible'
import { EmptyState } from '../../ui'
import { QueryContent } from '../components/QueryContent'
import { ScreenLayout } from '../components/ScreenLayout'
import { ScreenScrollView } from '../components/ScreenScrollView'
import { SkeletonBlock, SkeletonCard } from '../components/Skeleton'
import { StaleDataBar } from '../components/StaleDataBar'
import { CameraContent } from './components/CameraContent'

const SKELETON = (
  <>
    <SkeletonBlock height={280} />
    <SkeletonCard hasIcon />
  </>
)

export function LiveCameraScreen({ navigation, route }) {
  const { siteId } = route.params
  const { t } = useTranslation()
  const isVisible = useIsScreenVisible()
  const dashboardQuery = useDashboard(siteId)
  const cameraId = dashboardQuery.data?.receiver.cameraId
  const feedQuery = useCameraFeed({ siteId, cameraId, isEnabled: isVisible })
  const query = cameraId ? feedQuery : dashboardQuery

  return (
    <ScreenLayout title={t('camera.title')} bar={<StaleDataBar query={query} />}>
      <QueryContent query={query} skeleton={SKELETON}>
        {() =>
          cameraId ? (
            <CameraContent
              key={cameraId}
              dashboard={dashboardQuery.data}
              feed={feedQuery.data}
              fetchedAt={feedQuery.dataUpdatedAt}
              isVisible={isVisible}
            />
          ) : (
            <ScreenScrollView>
              <EmptyState
                icon="cctv-off"
                tone="neutral"
                title={t('camera.noCamera.title')}
                message={t('camera.noCamera.message')}
                action={{ label: t('common.back'), onPress: () => navigation.goBack() }}
              />
            </ScreenScrollView>
          )
        }
      </QueryContent>
    </ScreenLayout>
  )
}
