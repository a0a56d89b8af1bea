export * from './client-source'
export * from './onboarding-badge'
export * from './use-contact-actions'
