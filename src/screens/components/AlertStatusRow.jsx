export function AlertStatusRow() {
  return null
}
