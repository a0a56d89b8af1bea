import type { BookingService } from '@rentlark/contract'
import { useFieldArray } from 'react-hook-form'
import { useFormatter, usePagedQuery, useTranslation, type Action, type AppForm, type Field } from '../..'
import type { BookingValues } from './booking-values'

const PAGE_SIZE = 10

export interface ServiceChoice {
  key: string
  label: string
  description: string
  /** Null while the service is not selected. */
  quantityField: Field | null
  toggleSelection: () => void
}

export interface ServiceChoicesModel {
  title: string
  choices: ServiceChoice[]
  /** Loads more services, or retries after a failure. */
  loadAction: Action | null
}

/** The services to tick. `bookedServices` come first, at their stored prices. Returns null if there are none. */
export const useServiceChoices = (
  { methods, bindField }: AppForm<BookingValues>,
  bookedServices: BookingService[],
): ServiceChoicesModel | null => {
  const { t } = useTranslation()
  const { formatAmount } = useFormatter()
  const { fields, append, remove } = useFieldArray({ control: methods.control, name: 'services' })
  const {
    data = [],
    errorMessage,
    hasNextPage,
    fetchNextPage,
    refetch,
  } = usePagedQuery('listServices', { limit: PAGE_SIZE })
  const otherServices = data
    .filter(({ id }) => !bookedServices.some(({ serviceId }) => serviceId === id))
    .map((service) => ({ ...service, serviceId: service.id }))

  const choices = [...bookedServices, ...otherServices].map(({ serviceId, name, price, per }): ServiceChoice => {
    const index = fields.findIndex((field) => field.serviceId === serviceId)
    const isSelected = index >= 0
    return {
      key: serviceId,
      label: name,
      description: t(`bookings.price.per.${per}`, { price: formatAmount(price) }),
      quantityField: isSelected
        ? bindField(`services.${index}.qty`, { type: 'integer', label: t('common.quantity') })
        : null,
      toggleSelection: () => (isSelected ? remove(index) : append({ serviceId, qty: '1' }, { shouldFocus: false })),
    }
  })

  const title = t('navigation.services')
  if (errorMessage) {
    return { title, choices, loadAction: { label: t('common.retry'), icon: 'retry', perform: refetch } }
  }
  const loadAction = hasNextPage ? { label: t('common.showMore'), perform: fetchNextPage } : null
  return choices.length > 0 ? { title, choices, loadAction } : null
}
