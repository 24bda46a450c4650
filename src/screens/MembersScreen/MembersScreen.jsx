import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { useMembers } from '../../api/members'
import { useSite } from '../../api/sites'
import { selectUser } from '../../store/session'
import { ListGroup, SectionHeader } from '../../ui'
import { QueryContent } from '../components/QueryContent'
import { ScreenLayout } from '../components/ScreenLayout'
import { ScreenScrollView } from '../components/ScreenScrollView'
import { SkeletonCard } from '../components/Skeleton'
import { StaleDataBar } from '../components/StaleDataBar'
import { LeaveSite } from './components/LeaveSite'
import { MemberChanges } from './components/MemberChanges'
import { MemberRow } from './components/MemberRow'
import { MemberSheet } from './components/MemberSheet'

export function MembersScreen({ route }) {
  const { siteId } = route.params
  const { t } = useTranslation()
  const userId = useSelector(selectUser)?.id
  const site = useSite(siteId)
  const membersQuery = useMembers(siteId)
  const [selection, setSelection] = useState({ userId: null, isVisible: false })

  const isManager = site?.membership.role === 'manager'
  const selectedMember = membersQuery.data?.find((member) => member.userId === selection.userId)

  return (
    <ScreenLayout title={t('members.title')} bar={<StaleDataBar query={membersQuery} />}>
      <QueryContent query={membersQuery} skeleton={<SkeletonCard rowCount={4} hasIcon />}>
        {(members) => (
          <ScreenScrollView>
            <SectionHeader
              title={site?.name}
              detail={t('members.reachableCount', {
                part: members.filter((member) => member.reachability === 'reachable').length,
                total: members.length
              })}
            />
            <ListGroup>
              {members.map((member) => (
                <MemberRow
                  key={member.userId}
                  member={member}
                  isOwn={member.userId === userId}
                  onPress={() => setSelection({ userId: member.userId, isVisible: true })}
                />
              ))}
            </ListGroup>
            {site && <LeaveSite site={site} />}
            {isManager && <MemberChanges site={site} />}
          </ScreenScrollView>
        )}
      </QueryContent>
      {site && selectedMember && (
        <MemberSheet
          key={selectedMember.userId}
          site={site}
          member={selectedMember}
          isEditable={isManager && selectedMember.userId !== userId}
          isVisible={selection.isVisible}
          onClose={() => setSelection({ ...selection, isVisible: false })}
        />
      )}
    </ScreenLayout>
  )
}
