export * from './use-onboarding'
export * from './use-onboarding-prompt'
export * from './use-profile-form'
export * from './use-terms-form'
