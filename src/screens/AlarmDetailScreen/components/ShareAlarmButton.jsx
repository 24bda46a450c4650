import { useTranslation } from 'react-i18next'

import { useServices } from '../../../services/context'
import { formatLocation, isOpenFire } from '../../../tools/alarms'
import { getIsoDate } from '../../../tools/dates'
import { joinParts } from '../../../tools/text'
import { useDateFormat } from '../../../tools/useDateFormat'
import { IconButton } from '../../../ui'

export function ShareAlarmButton({ alarm }) {
  const { site, zone, occurredAt } = alarm
  const { t } = useTranslation()
  const { sharing } = useServices()
  const { formatShortDate, formatExactTime } = useDateFormat(site.timeZone)

  function handlePress() {
    const lines = [
      joinParts(t(`common.alarmType.${alarm.type}`), t(`common.alarmStatus.${alarm.status}`), site.name),
      site.addressText,
      joinParts(formatLocation(t, zone), t('common.zoneNumber', { number: zone.number })),
      joinParts(formatShortDate(getIsoDate(occurredAt, site.timeZone)), formatExactTime(occurredAt))
    ]
    sharing.shareText(lines.join('\n'))
  }

  return (
    <IconButton
      icon="share-variant-outline"
      label={t('common.share')}
      color={isOpenFire(alarm) ? 'onFireFill' : 'onSurface'}
      onPress={handlePress}
    />
  )
}
