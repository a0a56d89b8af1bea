import { useTranslation, type Action } from '@rentlark/app-core'

export const usePrintAction = (): Action => {
  const { t } = useTranslation()
  return { label: t('payments.print'), icon: 'print', perform: () => print(), isAvailableOffline: true }
}
