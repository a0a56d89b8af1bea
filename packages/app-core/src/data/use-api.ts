import { useMemo } from 'react'
import { bindBusiness, type BusinessApi } from '../api'
import { useRuntime } from '../runtime/runtime-context'
import { useOptionalBusiness } from '../session/business-context'

/** Returns the API of the screen's business. A mutation resolves once the visible queries show its result. */
export const useApi = (): BusinessApi => {
  const { api } = useRuntime()
  const businessId = useOptionalBusiness()?.business.id
  return useMemo(() => bindBusiness(api, businessId), [api, businessId])
}
