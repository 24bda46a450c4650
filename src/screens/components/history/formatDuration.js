/** 48 s, 2 min 5 s or 1 h 20 min */
export function formatDuration(t, durationSec) {
  const hours = Math.floor(durationSec / 3600)
  const minutes = Math.floor(durationSec / 60) % 60
  const seconds = durationSec % 60
  if (hours > 0) return t('history.duration.hours', { hours, minutes })
  return t(minutes > 0 ? 'history.duration.minutes' : 'history.duration.seconds', { minutes, seconds })
}
