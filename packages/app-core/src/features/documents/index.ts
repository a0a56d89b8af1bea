export * from './document-types'
export * from './use-document-presenter'
export * from './use-eligibility-notice'
export * from './use-related-documents'
