import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectUser } from '../../../store/session'
import { isOpenAlarm } from '../../../tools/alarms'
import { joinParts } from '../../../tools/text'
import { useDateFormat } from '../../../tools/useDateFormat'
import { ListGroup, ListRow } from '../../../ui'
import { ALARM_STATUS_APPEARANCE, OUTCOME_APPEARANCE } from '../../components/appearance'
import { describeResetFailure } from '../../components/describeResetFailure'

/** Who is checking the alarm, what they found, and how it ended. */
export function ResponseSummary({ alarm }) {
  const { status, outcome, checkingMembers, latestReset } = alarm
  const { t } = useTranslation()
  const userId = useSelector(selectUser)?.id
  const { formatDateTime } = useDateFormat(alarm.site.timeZone)
  if (status === 'active' && checkingMembers.length === 0) return null

  function describeConfirmation() {
    if (alarm.correctedAt) {
      return joinParts(
        t('alarm.correctedBy', { name: alarm.correctedByName }),
        formatDateTime(alarm.correctedAt)
      )
    }
    const author = joinParts(
      t('alarm.confirmedBy', { name: alarm.confirmedByName }),
      formatDateTime(alarm.confirmedAt)
    )
    return alarm.note ? `${author}\n${alarm.note}` : author
  }

  return (
    <ListGroup aria-live="polite">
      {status === 'active' &&
        checkingMembers.map((member) => (
          <ListRow
            key={member.userId}
            icon="walk"
            tone="primary"
            title={
              member.userId === userId
                ? t('alarm.youAreChecking')
                : t('alarm.isChecking', { name: member.name })
            }
            subtitle={t('alarm.checkingSince', { time: formatDateTime(member.startedAt) })}
          />
        ))}
      {outcome && (
        <ListRow
          {...OUTCOME_APPEARANCE[outcome]}
          title={t(`common.outcome.${outcome}`)}
          subtitle={describeConfirmation()}
        />
      )}
      {isOpenAlarm(alarm) && latestReset?.state === 'failed' && (
        <ListRow
          icon="restore-alert"
          tone="fault"
          title={t('alarm.lastResetFailed')}
          subtitle={describeResetFailure(t, latestReset.failureReason)}
        />
      )}
      {!isOpenAlarm(alarm) && (
        <ListRow
          {...ALARM_STATUS_APPEARANCE[status]}
          title={t(`alarm.closed.${status}`, { name: alarm.resetByName })}
          subtitle={formatDateTime(alarm.closedAt)}
        />
      )}
    </ListGroup>
  )
}
