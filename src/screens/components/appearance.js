// Every state has an icon and a tone; its word is `common.<kind>.<state>`.

export const RECEIVER_STATE_APPEARANCE = {
  fire: { icon: 'fire', tone: 'fire' },
  offline: { icon: 'lan-disconnect', tone: 'neutral' },
  fault: { icon: 'alert', tone: 'fault' },
  normal: { icon: 'check-circle', tone: 'normal' }
}

export const STALE_NORMAL_APPEARANCE = { icon: 'clock-alert-outline', tone: 'neutral' }

export const ZONE_STATE_APPEARANCE = {
  normal: { icon: 'check', tone: 'normal' },
  alarm: { icon: 'fire', tone: 'fire' },
  fault: { icon: 'alert', tone: 'fault' },
  disabled: { icon: 'cancel', tone: 'neutral' }
}

export const ALARM_TYPE_APPEARANCE = {
  fire: { icon: 'fire', tone: 'fire' },
  fault: { icon: 'alert', tone: 'fault' }
}

export const ALARM_STATUS_APPEARANCE = {
  active: { icon: 'bell-ring', tone: 'fire' },
  confirmed: { icon: 'check', tone: 'primary' },
  reset: { icon: 'restore', tone: 'neutral' },
  cleared: { icon: 'check-all', tone: 'neutral' }
}

export const OUTCOME_APPEARANCE = {
  real_fire: { icon: 'fire', tone: 'fire' },
  nonfire_fault: { icon: 'smoke-detector-variant-alert', tone: 'fault' },
  nonfire_other: { icon: 'weather-fog', tone: 'neutral' }
}
