import { useStartRoute } from '@rentlark/app-core'
import { buildRoutePath } from '@rentlark/contract'
import type { ReactNode } from 'react'
import { Navigate } from 'react-router'

export const StartRedirect = (): ReactNode => <Navigate to={buildRoutePath(useStartRoute())} replace />
