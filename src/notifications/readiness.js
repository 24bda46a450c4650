const MIN_ALARM_VOLUME = 0.5

/**
 * One condition for a fire to be heard. A failed blocking check means that no alert sounds; any other
 * failure means that some may not.
 *
 * @typedef {{ id: string, isPassed: boolean, isBlocking?: boolean, values?: object }} ReadinessCheck
 */

function checkSites(sites) {
  if (sites.length === 0) return { id: 'enrollment', isPassed: false, isBlocking: true }
  const mutedSites = sites.filter((site) => !site.membership.notifyEnabled)
  return {
    id: 'sites',
    isPassed: mutedSites.length === 0,
    isBlocking: mutedSites.length === sites.length,
    values: { siteNames: mutedSites.map((site) => site.name).join(', ') }
  }
}

/** @returns {ReadinessCheck[]} The checks that apply to this phone. */
function listChecks({ phone, sites, isConnected }) {
  const { alarmVolume, isBatteryUnrestricted } = phone
  return [
    { id: 'permission', isPassed: phone.permissionStatus === 'granted', isBlocking: true },
    { id: 'connection', isPassed: isConnected, isBlocking: true },
    sites && checkSites(sites),
    { id: 'sound', isPassed: phone.isSoundEnabled, isBlocking: true },
    alarmVolume !== null && {
      id: 'volume',
      isPassed: alarmVolume >= MIN_ALARM_VOLUME,
      isBlocking: alarmVolume === 0
    },
    { id: 'background', isPassed: phone.canDeliverInBackground },
    {
      id: phone.platform === 'ios' ? 'criticalAlerts' : 'doNotDisturb',
      isPassed: phone.canBypassDoNotDisturb
    },
    isBatteryUnrestricted !== null && { id: 'battery', isPassed: isBatteryUnrestricted }
  ].filter(Boolean)
}

function getVerdict(failedChecks) {
  if (failedChecks.some((check) => check.isBlocking)) return 'blocked'
  if (failedChecks.some((check) => check.id === 'background')) return 'foregroundOnly'
  return failedChecks.length > 0 ? 'atRisk' : 'ready'
}

/** Decides whether a fire would sound on `phone`. Without `sites`, per-site switches are ignored. */
export function assessReadiness({ phone, sites, isConnected }) {
  const checks = listChecks({ phone, sites, isConnected })
  const failedChecks = checks.filter((check) => !check.isPassed)
  return {
    verdict: getVerdict(failedChecks),
    failedChecks,
    passedChecks: checks.filter((check) => check.isPassed)
  }
}
