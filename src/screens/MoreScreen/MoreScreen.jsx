import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectUser } from '../../store/session'
import { Avatar, ListGroup, ListRow, SectionHeader } from '../../ui'
import { ScreenLayout } from '../components/ScreenLayout'
import { ScreenScrollView } from '../components/ScreenScrollView'
import { SignOutDialog } from './components/SignOutDialog'

const ALERT_LINKS = [
  { routeName: 'AlertCheck', icon: 'bell-check-outline', key: 'alertCheck' },
  { routeName: 'NotificationSettings', icon: 'bell-cog-outline', key: 'notificationSettings' }
]
const GENERAL_LINKS = [
  { routeName: 'OtherServices', icon: 'storefront-outline', key: 'otherServices' },
  { routeName: 'About', icon: 'information-outline', key: 'about' }
]

export function MoreScreen({ navigation }) {
  const { t } = useTranslation()
  const user = useSelector(selectUser)
  const [isSignOutVisible, setIsSignOutVisible] = useState(false)

  function renderLink({ routeName, icon, key }) {
    return (
      <ListRow
        key={key}
        icon={icon}
        tone="primary"
        title={t(`more.${key}.title`)}
        subtitle={t(`more.${key}.subtitle`)}
        onPress={() => navigation.navigate(routeName)}
      />
    )
  }

  return (
    <ScreenLayout isTab title={t('common.tabs.more')}>
      <ScreenScrollView>
        <ListGroup>
          <ListRow
            aria-label={[t('more.profile.title'), user.displayName, user.email].join(', ')}
            leading={<Avatar name={user.displayName} size={56} />}
            title={user.displayName}
            subtitle={user.email}
            onPress={() => navigation.navigate('Profile')}
          />
        </ListGroup>
        <SectionHeader title={t('more.alerts')} />
        <ListGroup>{ALERT_LINKS.map(renderLink)}</ListGroup>
        <SectionHeader title={t('more.general')} />
        <ListGroup>
          {GENERAL_LINKS.map(renderLink)}
          <ListRow
            icon="logout"
            title={t('more.signOut.title')}
            trailing={null}
            onPress={() => setIsSignOutVisible(true)}
          />
        </ListGroup>
      </ScreenScrollView>
      <SignOutDialog isVisible={isSignOutVisible} onCancel={() => setIsSignOutVisible(false)} />
    </ScreenLayout>
  )
}
