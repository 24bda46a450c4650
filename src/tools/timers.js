export function waitForTimeout(durationMs) {
  return new Promise((resolve) => setTimeout(resolve, durationMs))
}
