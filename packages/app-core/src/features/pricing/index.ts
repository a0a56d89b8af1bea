export * from './use-billing-schedule'
export * from './use-item-prices'
export * from './use-tax-rates'
