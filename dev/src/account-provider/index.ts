export * from './account-provider'
export type { TestLogin } from './login-page'
