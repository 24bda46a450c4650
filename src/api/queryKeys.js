// Every key of data that belongs to one site starts with ['site', siteId], so it can be removed together.
export const queryKeys = {
  sites: ['sites'],
  dashboard: (siteId) => ['site', siteId, 'dashboard'],
  members: (siteId) => ['site', siteId, 'members'],
  memberChanges: (siteId) => ['site', siteId, 'memberChanges'],
  alarm: (alarmId) => ['alarm', alarmId],
  clearedFires: ['clearedFires'],
  timeline: (siteId, alarmId) => ['site', siteId, 'timeline', alarmId],
  reset: (commandId) => ['reset', commandId],
  floorPlan: ({ id, imageUrl }) => ['floorPlan', id, imageUrl],
  providerLinks: (language) => ['providerLinks', language]
}
