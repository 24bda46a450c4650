/** The icon and tone of each verdict of `assessReadiness`. */
export const VERDICT_APPEARANCE = {
  ready: { icon: 'bell-check-outline', tone: 'primary' },
  atRisk: { icon: 'bell-alert-outline', tone: 'fault' },
  foregroundOnly: { icon: 'bell-sleep-outline', tone: 'fault' },
  blocked: { icon: 'bell-off-outline', tone: 'fire' }
}
