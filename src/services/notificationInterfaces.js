/**
 * The payload of the socket's `notification:new` event and of the push webhook.
 *
 * @typedef {object} PushMessage
 * @property {string} notificationId
 * @property {'fire' | 'fault' | 'receiver_offline' | 'test' | 'connection_lost'} type The app itself
 *   raises the last one.
 * @property {string} title
 * @property {string} body
 * @property {object} data For a fire or a fault: siteId, siteName, addressText, alarmId, zoneNumber,
 *   zoneName, floor, x, y and occurredAt. For an outage: siteId and siteName.
 */

/**
 * Carries messages from the server to the app. A push vendor's adapter implements this interface.
 *
 * @typedef {object} PushService
 * @property {(connection: { api: object, socket: object }) => () => void} connect Starts delivery for
 *   the signed-in session, and returns the function that stops it.
 * @property {() => Promise<string>} getToken
 * @property {(token: string) => Promise<void>} register Binds `token` to the session on the server.
 * @property {(listener: (message: PushMessage) => void) => () => void} onMessage A message can arrive
 *   more than once.
 * @property {(listener: (message: PushMessage) => void) => () => void} onOpen Reports each tap once. A
 *   tap that has no listener yet is held for the next one.
 * @property {() => Promise<PermissionStatus>} permissionStatus
 * @property {() => boolean} canDeliverInBackground
 */

/** @typedef {'granted' | 'denied'} PermissionStatus */

/**
 * The system settings that decide whether a fire is heard. A setting that the platform lacks is null.
 *
 * @typedef {object} DeviceSettings
 * @property {boolean} isSoundEnabled
 * @property {boolean} canBypassDoNotDisturb On iOS, the critical alert permission.
 * @property {number | null} alarmVolume From 0 to 1.
 * @property {boolean | null} isBatteryUnrestricted
 */

/**
 * The operating system's notifications.
 *
 * @typedef {object} Notifier
 * @property {'android' | 'ios'} platform
 * @property {(message: PushMessage, soundId?: string) => Promise<void>} displayMessage A fire and a test
 *   need `soundId`.
 * @property {() => Promise<PushMessage[]>} listDisplayedMessages
 * @property {(notificationIds: string[]) => Promise<void>} cancelNotifications
 * @property {PushService['onOpen']} subscribeToTaps
 * @property {() => Promise<PermissionStatus>} getPermissionStatus
 * @property {() => Promise<PermissionStatus>} requestPermission
 * @property {(soundId: string) => Promise<DeviceSettings>} getDeviceSettings
 * @property {(page: 'notifications' | 'fireChannel' | 'volume' | 'battery', soundId: string) => Promise<void>} openSystemSettings
 * @property {(isConnected: boolean) => void} enableMonitoring Keeps the app running in the background
 *   where the platform allows it, and shows `isConnected` in the status notification.
 * @property {() => void} disableMonitoring
 */

export {}
