export function startGuideSync() {
  return () => {}
}
