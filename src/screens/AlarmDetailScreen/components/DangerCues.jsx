import { useTranslation } from 'react-i18next'

import { formatLocation, isOpenAlarm, isOpenFire } from '../../../tools/alarms'
import { useDateFormat } from '../../../tools/useDateFormat'
import { Notice } from '../../../ui'

/** The signs that the open alarms of a receiver are a real fire. */
export function DangerCues({ alarm, otherAlarms }) {
  const { t } = useTranslation()
  const { formatTime } = useDateFormat(alarm.site.timeZone)
  if (!isOpenAlarm(alarm)) return null

  const fires = [alarm, ...otherAlarms].filter(isOpenFire)
  const repeatedFire = fires.find((fire) => fire.previousResetAt)

  return (
    <>
      {fires.length > 1 && (
        <Notice
          tone="fire"
          icon="fire-alert"
          title={t('alarm.danger.severalZones', { count: fires.length })}
          message={t('alarm.danger.severalZonesAdvice')}
        />
      )}
      {repeatedFire && (
        <Notice
          tone="fire"
          icon="repeat"
          title={t('alarm.danger.repeated', { time: formatTime(repeatedFire.previousResetAt) })}
          message={t('alarm.danger.repeatedAdvice', { location: formatLocation(t, repeatedFire.zone) })}
        />
      )}
    </>
  )
}
