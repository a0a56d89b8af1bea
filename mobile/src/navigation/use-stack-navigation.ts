import { StackActions, type NavigationAction } from '@react-navigation/native'
import { type Navigation, useStartRoute } from '@rentlark/app-core'
import { useMemo } from 'react'
import { Keyboard } from 'react-native'
import {
  createPushAction,
  createReplaceAction,
  createResetAction,
  createStackEntry,
  type StackEntry,
  type StackScreenProps,
} from './stack'

/** Implements app-core's `Navigation` for one screen of the stack. */
export const useStackNavigation = ({ route, navigation }: StackScreenProps): Navigation => {
  const {
    key,
    params: { pathParams, query },
  } = route
  const activeBusinessId = useStartRoute().businessId
  const businessId = pathParams.businessId ?? activeBusinessId

  return useMemo(() => {
    const findOwnEntry = (): StackEntry | undefined => navigation.getState().routes.find((entry) => entry.key === key)

    const dispatchAction = (createAction: (stack: StackEntry[]) => NavigationAction | null): void => {
      // A request can finish after the user has left the screen that sent it.
      const action = findOwnEntry() && createAction(navigation.getState().routes)
      if (action) {
        Keyboard.dismiss()
        navigation.dispatch(action)
      }
    }

    return {
      params: pathParams,
      query,
      updateQuery: (changes) => {
        const entry = findOwnEntry()
        if (entry) {
          navigation.setParams({ query: { ...entry.params.query, ...changes } })
        }
      },
      navigate: (target) => dispatchAction((stack) => createPushAction(stack, createStackEntry(target, businessId))),
      replace: (target) => dispatchAction((stack) => createReplaceAction(stack, createStackEntry(target, businessId))),
      goBack: (fallback) =>
        dispatchAction((stack) =>
          stack.length > 1 ? StackActions.pop() : createResetAction(createStackEntry(fallback, businessId)),
        ),
    }
  }, [businessId, key, navigation, pathParams, query])
}
