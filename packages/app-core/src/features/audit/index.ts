export * from './use-audit-entries'
export * from './use-audit-log'
export * from './use-record-history'
