export * from './item-sources'
export * from './use-item-labels'
