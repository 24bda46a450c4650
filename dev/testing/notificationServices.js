export function createNotificationServices() {
  return {}
}
export const NOTIFICATION_HANDLERS = {}
