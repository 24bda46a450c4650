export function createInspectionServices() {
  return {}
}
