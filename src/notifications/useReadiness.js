import { useIsOnline, useIsSocketConnected } from '../api/useConnection'
import { useDelayedFlag } from '../tools/useDelayedFlag'
import { assessReadiness } from './readiness'

// The socket reconnects on every resume, which isn't a failure.
const RECONNECT_GRACE_MS = 3000

/** The result of `assessReadiness` with the live connection state, or undefined until `phone` is read. */
export function useReadiness(phone, sites) {
  const isOnline = useIsOnline()
  const isSocketDown = useDelayedFlag(!useIsSocketConnected(), RECONNECT_GRACE_MS)
  return phone && assessReadiness({ phone, sites, isConnected: isOnline && !isSocketDown })
}
