import { useIsFocused } from '@react-navigation/native'
import { BusinessContext, NavigationContext, useBusinessScope, useStartRoute } from '@rentlark/app-core'
import { createElement, type ReactNode } from 'react'
import { QueryView } from '../components'
import { DialogHost } from '../components/DialogHost'
import { ErrorBoundary } from '../components/ErrorBoundary'
import { OverlayHost } from '../components/Overlay'
import { NotFoundScreen } from '../screens/shared/NotFoundScreen'
import { LinkOpener } from './LinkOpener'
import { SCREENS } from './screens'
import type { StackScreenProps } from './stack'
import { useStackNavigation } from './use-stack-navigation'

/** Renders the screen that the user may see for a route, inside the contexts that app-core's hooks read. */
export const RouteHost = (props: StackScreenProps): ReactNode => {
  const { businessId } = props.route.params.pathParams
  const screens = SCREENS[props.route.name] ?? {}
  const startRoute = useStartRoute()
  const scope = useBusinessScope(businessId ?? startRoute.businessId)
  const navigation = useStackNavigation(props)
  const isFocused = useIsFocused()

  return (
    <NavigationContext value={navigation}>
      <BusinessContext value={scope.data ?? null}>
        <ErrorBoundary>
          <OverlayHost>
            {businessId ? (
              <QueryView query={scope}>
                {({ membership }) => createElement(screens[membership.role] ?? screens.member ?? NotFoundScreen)}
              </QueryView>
            ) : (
              createElement(screens.user ?? screens.signedOut ?? NotFoundScreen)
            )}
            {isFocused && <DialogHost />}
            {isFocused && <LinkOpener />}
          </OverlayHost>
        </ErrorBoundary>
      </BusinessContext>
    </NavigationContext>
  )
}
