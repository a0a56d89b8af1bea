export * from './use-api-keys'
export * from './use-calendar-feeds'
export type { CredentialsModel } from './use-credential-presenter'
