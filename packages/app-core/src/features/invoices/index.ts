export * from './use-create-invoice-action'
export * from './use-related-invoices'
