import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Linking } from 'react-native'

import { useProviderLinks } from '../../api/account'
import { EmptyState, Icon, ListGroup, ListRow, Notice, SectionHeader } from '../../ui'
import { QueryContent } from '../components/QueryContent'
import { ScreenLayout } from '../components/ScreenLayout'
import { ScreenScrollView } from '../components/ScreenScrollView'
import { SkeletonCard } from '../components/Skeleton'
import { StaleDataBar } from '../components/StaleDataBar'

const SCHEME_ICONS = { tel: 'phone-outline', mailto: 'email-outline' }

export function OtherServicesScreen({ navigation }) {
  const { t } = useTranslation()
  const linksQuery = useProviderLinks()
  const [failedUrl, setFailedUrl] = useState(null)

  function renderLinks(links) {
    if (links.length === 0) {
      return (
        <EmptyState
          icon="storefront-outline"
          message={t('more.otherServices.empty')}
          action={{ variant: 'tonal', label: t('common.done'), onPress: () => navigation.goBack() }}
        />
      )
    }
    return (
      <>
        {failedUrl && <Notice message={t('more.otherServices.openFailed', { url: failedUrl })} />}
        <SectionHeader title={t('more.otherServices.subtitle')} />
        <ListGroup>
          {links.map(({ id, title, description, url }) => (
            <ListRow
              key={id}
              role="link"
              icon={SCHEME_ICONS[url.split(':')[0]] ?? 'web'}
              tone="primary"
              title={title}
              subtitle={description}
              trailing={<Icon name="open-in-new" size={20} color="onSurfaceVariant" />}
              onPress={() => Linking.openURL(url).catch(() => setFailedUrl(url))}
            />
          ))}
        </ListGroup>
      </>
    )
  }

  return (
    <ScreenLayout title={t('more.otherServices.title')} bar={<StaleDataBar query={linksQuery} />}>
      <QueryContent query={linksQuery} skeleton={<SkeletonCard rowCount={3} hasIcon />}>
        {(links) => <ScreenScrollView>{renderLinks(links)}</ScreenScrollView>}
      </QueryContent>
    </ScreenLayout>
  )
}
