export function createNotificationServices() {
  return {}
}
