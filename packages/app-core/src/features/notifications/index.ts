export * from './use-notification-list'
export * from './use-recent-notifications'
