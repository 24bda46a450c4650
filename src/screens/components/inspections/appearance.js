export const RESULT_APPEARANCE = {
  pass: { icon: 'check-circle', tone: 'normal' },
  fail: { icon: 'alert', tone: 'fault' },
  na: { icon: 'minus-circle', tone: 'neutral' }
}

export const SYNC_APPEARANCE = {
  sent: { icon: 'cloud-check-outline', tone: 'neutral' },
  waiting: { icon: 'cloud-clock-outline', tone: 'primary' },
  refused: { icon: 'cloud-alert-outline', tone: 'fault' }
}
