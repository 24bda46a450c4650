import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useUpdateMember } from '../../../api/members'
import { useIsOnline } from '../../../api/useConnection'
import { ConfirmDialog, ListGroup, ListRow, SwitchRow } from '../../../ui'
import { ErrorNotice } from '../../components/ErrorNotice'
import { Footnote } from './Footnote'

/** A switch shows what the server has stored, so it never reads "on" for a site that sends nothing. */
export function SiteSwitches({ sites }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'notifications.settings' })
  const navigation = useNavigation()
  const isOnline = useIsOnline()
  const { mutate: updateMember, isPending, error } = useUpdateMember()
  const [warnedSite, setWarnedSite] = useState(null)
  const [isWarningVisible, setIsWarningVisible] = useState(false)

  function saveSetting({ membership: { siteId, userId } }, notifyEnabled) {
    setIsWarningVisible(false)
    updateMember({ siteId, userId, notifyEnabled })
  }

  function handleToggle(site, notifyEnabled) {
    if (!notifyEnabled && site.isLastAlertedMember) {
      setWarnedSite(site)
      setIsWarningVisible(true)
    } else {
      saveSetting(site, notifyEnabled)
    }
  }

  return (
    <>
      <ErrorNotice error={error} />
      <ListGroup>
        {sites.length === 0 && (
          <ListRow
            icon="office-building-plus-outline"
            tone="primary"
            title={t('noSites')}
            subtitle={t('noSitesHint')}
            onPress={() => navigation.navigate('AddSite')}
          />
        )}
        {sites.map((site) => (
          <SwitchRow
            key={site.id}
            title={site.name}
            subtitle={t(site.membership.notifyEnabled ? 'siteOn' : 'siteOff')}
            value={site.membership.notifyEnabled}
            disabled={!isOnline || isPending}
            onValueChange={(notifyEnabled) => handleToggle(site, notifyEnabled)}
          />
        ))}
      </ListGroup>
      {!isOnline && <Footnote>{t('offlineHint')}</Footnote>}
      <ConfirmDialog
        isVisible={isWarningVisible}
        isDestructive
        title={t('lastMember.title')}
        message={t('lastMember.message', { siteName: warnedSite?.name })}
        confirmLabel={t('lastMember.confirm')}
        cancelLabel={t('lastMember.cancel')}
        onConfirm={() => saveSetting(warnedSite, false)}
        onCancel={() => setIsWarningVisible(false)}
      />
    </>
  )
}
