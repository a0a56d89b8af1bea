export * from './use-invite-form'
export * from './use-invite-list'
export * from './use-open-invites'
