import { useTranslation } from 'react-i18next'

import { joinParts } from '../../../tools/text'
import { Avatar, Badge, ListRow } from '../../../ui'

export const REACHABILITY_APPEARANCE = {
  reachable: { icon: 'cellphone-check', tone: 'normal' },
  unconfirmed: { icon: 'help-circle-outline', tone: 'fault' },
  muted: { icon: 'bell-off', tone: 'neutral' },
  signed_out: { icon: 'cellphone-off', tone: 'fault' }
}

export function MemberRow({ member, isOwn, onPress }) {
  const { t } = useTranslation()
  const name = isOwn ? t('members.ownName', { name: member.displayName }) : member.displayName
  const rights = joinParts(t(`members.roles.${member.role}`), member.canReset && t('members.canReset'))
  const reachability = t(`members.reachability.${member.reachability}.label`)

  return (
    <ListRow
      aria-label={joinParts(name, rights, reachability)}
      leading={<Avatar name={member.displayName} />}
      title={name}
      subtitle={rights}
      trailing={<Badge label={reachability} {...REACHABILITY_APPEARANCE[member.reachability]} />}
      onPress={onPress}
    />
  )
}
