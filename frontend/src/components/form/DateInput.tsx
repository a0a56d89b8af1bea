import { Skeleton } from '@mui/material'
import { lazy, Suspense, type ComponentProps, type ReactNode } from 'react'

const IsoDatePicker = lazy(async () => ({ default: (await import('./date-pickers')).IsoDatePicker }))
const InstantPicker = lazy(async () => ({ default: (await import('./date-pickers')).InstantPicker }))

const FALLBACK = <Skeleton variant="rounded" width="100%" height={56} />

export const DateInput = (props: ComponentProps<typeof IsoDatePicker>): ReactNode => (
  <Suspense fallback={FALLBACK}>
    <IsoDatePicker {...props} />
  </Suspense>
)

export const DateTimeInput = (props: ComponentProps<typeof InstantPicker>): ReactNode => (
  <Suspense fallback={FALLBACK}>
    <InstantPicker {...props} />
  </Suspense>
)
