export * from './report-cells'
export * from './use-related-reports'
export * from './use-report-filters'
export * from './use-report-subject'
