import { useTranslation } from 'react-i18next'

import { useMemberChanges } from '../../../api/members'
import { joinParts } from '../../../tools/text'
import { useDateFormat } from '../../../tools/useDateFormat'
import { ListGroup, ListRow, SectionHeader } from '../../../ui'

const CHANGE_ICONS = {
  joined: 'account-plus-outline',
  left: 'exit-to-app',
  removed: 'account-remove-outline',
  reset_granted: 'lock-open-variant-outline',
  reset_withdrawn: 'lock-outline'
}

export function MemberChanges({ site }) {
  const { t } = useTranslation()
  const { formatDateTime } = useDateFormat(site.timeZone)
  const changes = useMemberChanges(site.id).data
  if (!changes?.length) return null

  return (
    <>
      <SectionHeader title={t('members.changes.title')} />
      <ListGroup>
        {changes.map(({ id, type, memberName, actorName, occurredAt }) => (
          <ListRow
            key={id}
            icon={CHANGE_ICONS[type]}
            title={t(`members.changes.${type}`, { name: memberName })}
            subtitle={joinParts(
              formatDateTime(occurredAt),
              actorName && actorName !== memberName && t('members.changes.actor', { name: actorName })
            )}
          />
        ))}
      </ListGroup>
    </>
  )
}
