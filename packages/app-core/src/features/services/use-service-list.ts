import type { Route, ServiceOption } from '@rentlark/contract'
import { useApi, useFormatter, useList, useTranslation, type ListModel } from '../..'
import { listServiceUnitOptions } from './service-options'

const getEditRoute = ({ id }: ServiceOption): Route => ({ name: 'editService', serviceId: id })

export const useServiceList = (): ListModel<ServiceOption> => {
  const { t } = useTranslation()
  const { formatAmount } = useFormatter()
  const api = useApi()

  return useList('listServices', {
    title: t('navigation.services'),
    icon: 'services',
    emptyHint: t('services.emptyHint'),
    actions: [{ label: t('services.add'), icon: 'add', variant: 'primary', route: { name: 'newService' } }],
    filters: [{ name: 'per', type: 'single', label: t('services.per'), options: listServiceUnitOptions(t) }],
    defaultSort: 'name',
    columns: [
      {
        key: 'name',
        label: t('common.name'),
        isSortable: true,
        getCell: (service) => ({ text: service.name, route: getEditRoute(service) }),
      },
      { key: 'per', label: t('services.per'), getCell: ({ per }) => ({ text: t(`services.units.${per}`) }) },
      {
        key: 'price',
        label: t('services.price'),
        isSortable: true,
        isNumeric: true,
        getCell: ({ price }) => ({ text: formatAmount(price) }),
      },
    ],
    getSummary: (service) => ({
      key: service.id,
      title: service.name,
      lines: [t(`services.units.${service.per}`)],
      trailingText: formatAmount(service.price),
      route: getEditRoute(service),
    }),
    getRowActions: (service) => [
      { label: t('common.edit'), icon: 'edit', route: getEditRoute(service) },
      {
        label: t('common.delete'),
        icon: 'delete',
        variant: 'destructive',
        confirmation: {
          title: t('services.deleteTitle', { name: service.name }),
          message: t('services.deleteMessage'),
        },
        perform: () => api.deleteService({ serviceId: service.id }),
        successMessage: t('services.deleted'),
      },
    ],
  })
}
