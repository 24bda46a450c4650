import { execFile } from 'node:child_process'
import { promisify } from 'node:util'

import { createJsonClient } from './jsonClient'
import { PYTHON_PATH } from './paths'

function createGatewayControls({ gatewayUrl, fixturesUrl }, slug) {
  const controlApi = createJsonClient(`${gatewayUrl}/api/sites/${slug}`)
  const createZoneSetter = (state) => (zoneNumber) => controlApi.patch(`/zones/${zoneNumber}`, { state })
  return {
    raiseFire: createZoneSetter('alarm'),
    raiseFault: createZoneSetter('fault'),
    disableZone: createZoneSetter('disabled'),
    clearZone: createZoneSetter('normal'),
    setResetBehavior: (resetBehavior) => controlApi.patch('', { resetBehavior }),
    setStreaming: (isStreaming) => controlApi.patch('', { isStreaming }),
    uploadSnapshot: (options = {}) => controlApi.post('/snapshots', options),
    goOffline: () => createJsonClient(fixturesUrl).post(`/sites/${slug}/outage`),
    goOnline: () => controlApi.patch('', { isOnline: true }),
    disconnect: () => controlApi.patch('', { isOnline: false })
  }
}

/** Creates one test's sites and users on the running stack. */
export function createBackend(stackDetails) {
  const fixturesApi = createJsonClient(stackDetails.fixturesUrl)
  const gateways = []

  async function createSite(options = {}) {
    const site = await fixturesApi.post('/sites', options)
    const gateway = createGatewayControls(stackDetails, site.slug)
    gateways.push(gateway)
    return {
      ...site,
      gateway,
      createEnrollmentCode: (codeOptions = {}) =>
        fixturesApi.post(`/sites/${site.id}/enrollment-codes`, codeOptions)
    }
  }

  function addMember(site, user, options = {}) {
    return fixturesApi.put(`/sites/${site.id}/members/${user.id}`, options)
  }

  async function createUser({ site, role, canReset, ...options } = {}) {
    const token = await fixturesApi.post('/users', options)
    const api = createJsonClient(stackDetails.apiUrl, { Authorization: `Bearer ${token}` })
    const profile = await api.get('/me')
    if (site) await addMember(site, profile, { role, canReset })

    async function getOpenAlarm({ id: siteId }, zoneNumber) {
      const { openAlarms } = await api.get(`/sites/${siteId}/dashboard`)
      return openAlarms.find((alarm) => alarm.zone.number === zoneNumber)
    }

    return { ...profile, token, api, getOpenAlarm }
  }

  async function runCommand(...commandArguments) {
    const { stdout } = await promisify(execFile)(PYTHON_PATH, ['-m', 'bongsu', ...commandArguments], {
      env: { ...process.env, ...stackDetails.environment }
    })
    return commandArguments.includes('--json') ? JSON.parse(stdout) : stdout
  }

  const disconnectGateways = () => Promise.all(gateways.map((gateway) => gateway.disconnect()))

  return { ...stackDetails, createSite, createUser, addMember, runCommand, disconnectGateways }
}
