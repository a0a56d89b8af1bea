export * from './use-addon-form'
export * from './use-business-forms'
export * from './use-settings-sections'
export * from './use-team'
