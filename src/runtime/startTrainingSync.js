export function startTrainingSync() {
  return () => {}
}
