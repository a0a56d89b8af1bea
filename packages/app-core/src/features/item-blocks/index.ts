export * from './use-item-block-form'
export * from './use-item-blocks'
