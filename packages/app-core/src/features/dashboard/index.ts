export * from './use-dashboard'
export * from './use-due-bookings'
export type { SetupChecklistModel } from './use-setup-checklist'
