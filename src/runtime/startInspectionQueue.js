export function startInspectionQueue() {
  return () => {}
}
export async function removeUnusedPhotos() {}
