export * from './notificationsSlice'
