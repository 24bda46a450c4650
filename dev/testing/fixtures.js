export const USER = {
  id: 'user-1',
  email: 'manager@example.com',
  displayName: 'Kim Minjun',
  language: 'en',
  createdAt: '2026-06-01T00:00:00Z'
}

export const FLOOR_PLAN = {
  id: 'plan-b1',
  floor: 'B1',
  imageUrl: 'https://api.test/files/b1.png',
  width: 1600,
  height: 900
}

export const SITE = {
  id: 'site-1',
  name: 'Hanbit Tower',
  addressText: '12 Hanbit-ro, Mapo-gu, Seoul',
  timeZone: 'Asia/Seoul'
}

export function buildMembership(overrides) {
  return {
    userId: USER.id,
    siteId: SITE.id,
    role: 'manager',
    canReset: true,
    notifyEnabled: true,
    joinedAt: USER.createdAt,
    ...overrides
  }
}

export function buildReceiver(overrides) {
  return {
    id: 'receiver-1',
    siteId: SITE.id,
    model: 'P-type',
    state: 'normal',
    lastHeartbeat: new Date().toISOString(),
    cameraId: 'camera-1',
    remoteResetEnabled: true,
    ...overrides
  }
}

export function buildZone({ number = 3, ...overrides } = {}) {
  return {
    id: `zone-${number}`,
    receiverId: 'receiver-1',
    number,
    name: 'Electrical room',
    floor: 'B1',
    x: 0.8,
    y: 0.25,
    state: 'normal',
    ...overrides
  }
}

/** An active fire alarm in zone 3. */
export function buildAlarm({ id = 'alarm-1', zone = buildZone({ state: 'alarm' }), ...overrides } = {}) {
  return {
    id,
    notificationId: id,
    siteId: SITE.id,
    receiverId: 'receiver-1',
    zoneId: zone.id,
    zone,
    type: 'fire',
    status: 'active',
    occurredAt: new Date().toISOString(),
    confirmedBy: null,
    confirmedByName: null,
    confirmedAt: null,
    outcome: null,
    note: '',
    resetByName: null,
    closedAt: null,
    correctedByName: null,
    correctedAt: null,
    previousResetAt: null,
    ...overrides
  }
}

export function buildAlarmDetail(overrides) {
  return {
    site: SITE,
    floorPlan: FLOOR_PLAN,
    checkingMembers: [],
    recipientCount: 3,
    reachedCount: 2,
    latestReset: null,
    ...buildAlarm(overrides)
  }
}

/** An item of `GET /sites`. */
export function buildSiteSummary({ openAlarms = [], ...overrides } = {}) {
  const openFireCount = openAlarms.filter((alarm) => alarm.type === 'fire').length
  return {
    ...SITE,
    receiverId: 'receiver-1',
    receiverState: openFireCount > 0 ? 'fire' : 'normal',
    lastHeartbeat: new Date().toISOString(),
    lastEventAt: null,
    membership: buildMembership(),
    isLastManager: false,
    isLastAlertedMember: false,
    openFireCount,
    openAlarms,
    ...overrides
  }
}

export function buildDashboard(overrides) {
  return {
    site: { ...SITE, floorPlans: [FLOOR_PLAN] },
    membership: buildMembership(),
    receiver: buildReceiver(),
    zones: [buildZone()],
    openAlarms: [],
    ...overrides
  }
}

export function buildPage(items) {
  return { items, nextCursor: null }
}
