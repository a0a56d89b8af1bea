export * from './inspection-options'
export * from './use-inspection-detail'
export * from './use-inspection-form'
export * from './use-inspection-list'
