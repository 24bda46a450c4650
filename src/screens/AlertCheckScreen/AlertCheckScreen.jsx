import { useTranslation } from 'react-i18next'

import { useSites } from '../../api/sites'
import { usePhoneSettings } from '../../notifications/usePhoneSettings'
import { useReadiness } from '../../notifications/useReadiness'
import { Icon, ListGroup, ListRow, SectionHeader } from '../../ui'
import { QueryContent } from '../components/QueryContent'
import { ScreenLayout } from '../components/ScreenLayout'
import { ScreenScrollView } from '../components/ScreenScrollView'
import { SkeletonCard } from '../components/Skeleton'
import { FailedCheckCard } from './components/FailedCheckCard'
import { TestAlertBar } from './components/TestAlertBar'
import { VerdictCard } from './components/VerdictCard'

export function AlertCheckScreen() {
  const { t } = useTranslation()
  const phoneQuery = usePhoneSettings()
  const readiness = useReadiness(phoneQuery.data, useSites().data)

  const skeleton = (
    <>
      <SkeletonCard hasIcon />
      <SkeletonCard hasIcon rowCount={6} />
    </>
  )

  return (
    <ScreenLayout title={t('notifications.check.title')} footer={<TestAlertBar />}>
      <QueryContent query={phoneQuery} skeleton={skeleton}>
        {() => (
          <ScreenScrollView>
            <VerdictCard verdict={readiness.verdict} />
            {readiness.failedChecks.length > 0 && (
              <SectionHeader title={t('notifications.check.failedSection')} />
            )}
            {readiness.failedChecks.map((check) => (
              <FailedCheckCard key={check.id} check={check} />
            ))}
            <SectionHeader title={t('notifications.check.passedSection')} />
            <ListGroup>
              {readiness.passedChecks.map(({ id }) => (
                <ListRow
                  key={id}
                  leading={<Icon name="check-circle" size={22} color="normal" />}
                  title={t(`notifications.check.${id}.passed`)}
                />
              ))}
            </ListGroup>
          </ScreenScrollView>
        )}
      </QueryContent>
    </ScreenLayout>
  )
}
