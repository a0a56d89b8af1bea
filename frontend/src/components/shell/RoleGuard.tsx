import { useBusiness } from '@rentlark/app-core'
import type { Role } from '@rentlark/domain'
import type { ComponentType, ReactNode } from 'react'
import NotFound from '@/pages/shared/NotFound'

/** Renders the page of the user's role in the current business. */
export const RoleGuard = ({ pages }: { pages: Record<Role, ComponentType | undefined> }): ReactNode => {
  const RolePage = pages[useBusiness().membership.role] ?? NotFound
  return <RolePage />
}
