export function startNotifications() {
  return () => {}
}
export async function clearNotifications() {}
