import { CommonActions, StackActions, type NavigationAction } from '@react-navigation/native'
import { createNativeStackNavigator, type NativeStackScreenProps } from '@react-navigation/native-stack'
import type { RouteValues } from '@rentlark/app-core'
import { buildRoutePath, ROUTE_PATHS, type Route, type RouteName } from '@rentlark/contract'

interface StackParams {
  pathParams: RouteValues
  query: RouteValues
}

export type StackParamList = Record<RouteName, StackParams>

export type StackScreenProps = NativeStackScreenProps<StackParamList, RouteName>

export interface StackEntry {
  name: RouteName
  params: StackParams
}

export const Stack = createNativeStackNavigator<StackParamList>()

const ROOT_ROUTE_NAMES: RouteName[] = ['home', 'welcome', 'signIn']

/** `defaultBusinessId` applies if the route's path has a business and the route names none. */
export const createStackEntry = (route: Route, defaultBusinessId?: string): StackEntry => {
  const { name, query = {}, businessId = defaultBusinessId, ...pathParams } = route
  const hasBusiness = ROUTE_PATHS[name].includes(':businessId')
  return { name, params: { pathParams: { ...pathParams, ...(hasBusiness && { businessId }) }, query } }
}

const getEntryPath = ({ name, params }: StackEntry): string =>
  buildRoutePath({ ...params.pathParams, name, query: params.query } as Route)

const isSameEntry = (entry: StackEntry, other: StackEntry | undefined): boolean =>
  other !== undefined && getEntryPath(entry) === getEntryPath(other)

/** Whether `entry` starts a new stack. Back never leads from a business to another one, or to Welcome. */
const isStackRoot = (stack: StackEntry[], entry: StackEntry): boolean => {
  const { businessId } = entry.params.pathParams
  const isOutsideBusiness = ({ name, params }: StackEntry): boolean =>
    name === 'welcome' || (params.pathParams.businessId ?? businessId) !== businessId
  return ROOT_ROUTE_NAMES.includes(entry.name) || (businessId !== undefined && stack.some(isOutsideBusiness))
}

export const createResetAction = (entry: StackEntry): NavigationAction => CommonActions.reset({ routes: [entry] })

/** Returns null if `entry` is already on top, as on the second tap of a double tap. */
export const createPushAction = (stack: StackEntry[], entry: StackEntry): NavigationAction | null => {
  if (isSameEntry(entry, stack.at(-1))) {
    return null
  }
  return isStackRoot(stack, entry) ? createResetAction(entry) : StackActions.push(entry.name, entry.params)
}

export const createReplaceAction = (stack: StackEntry[], entry: StackEntry): NavigationAction => {
  if (isSameEntry(entry, stack.at(-2))) {
    return StackActions.pop()
  }
  return isStackRoot(stack, entry) ? createResetAction(entry) : StackActions.replace(entry.name, entry.params)
}
