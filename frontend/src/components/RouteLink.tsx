import { Link, type LinkProps } from '@mui/material'
import type { Route } from '@rentlark/contract'
import type { ComponentProps, ReactNode } from 'react'
import { Link as RouterLink } from 'react-router'
import { useRoutePath } from '@/hooks/use-route-path'

/** An unstyled link, for the `component` property of a MUI component. */
export const RouteAnchor = ({ route, ...props }: ComponentProps<'a'> & { route: Route }): ReactNode => (
  <RouterLink {...props} role={props.role === 'button' ? undefined : props.role} to={useRoutePath()(route)} />
)

/** A text link. */
export const RouteLink = (props: LinkProps & { route: Route }): ReactNode => <Link component={RouteAnchor} {...props} />
