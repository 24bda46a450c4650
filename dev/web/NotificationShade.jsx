import { useSyncExternalStore } from 'react'
import { createRoot } from 'react-dom/client'

// The shade takes its own space above the app instead of covering it, so every control stays clickable.
const SHADE_CSS = `
  body { display: flex; flex-direction: column; }
  #root { min-height: 0; }
  #notification-shade { order: -1; flex: none; max-height: 148px; overflow-y: auto; background: #11151c; }
  #notification-shade div { display: flex; margin: 8px; border-radius: 18px; background: #2a313d; color: #f2f4f7; }
  #notification-shade a { flex: 1; min-width: 0; padding: 10px 0 10px 16px; color: inherit; text-decoration: none; }
  #notification-shade span { display: block; font: 14px/20px Pretendard-Regular, sans-serif; overflow-wrap: anywhere; }
  #notification-shade span:first-child { font-family: Pretendard-Bold, sans-serif; }
  #notification-shade .fire span:first-child { color: #ff7b80; }
  #notification-shade button { width: 48px; border: 0; background: none; color: inherit; font-size: 20px; cursor: pointer; }
`

function NotificationShade({ notifier }) {
  const { notifications } = useSyncExternalStore(notifier.subscribeToState, notifier.getState)

  function handleTap(event, notificationId) {
    event.preventDefault()
    notifier.tapNotification(notificationId)
  }

  return (
    <>
      <style>{SHADE_CSS}</style>
      {notifications.toReversed().map(({ message: { notificationId, type, title, body } }) => (
        <div key={notificationId} className={type}>
          <a href="#" onClick={(event) => handleTap(event, notificationId)}>
            <span>{title}</span>
            <span>{body}</span>
          </a>
          <button aria-label="Swipe away" onClick={() => notifier.cancelNotifications([notificationId])}>
            ×
          </button>
        </div>
      ))}
    </>
  )
}

/** Draws the fake notifier's notifications outside the app, as the operating system would. */
export function mountNotificationShade(notifier) {
  const container = Object.assign(document.createElement('aside'), { id: 'notification-shade' })
  document.body.append(container)
  createRoot(container).render(<NotificationShade notifier={notifier} />)
}
