import { compact, useOptionalBusiness, useTranslation } from '@rentlark/app-core'
import { useEffect } from 'react'

export const useDocumentTitle = (title: string): void => {
  const { t } = useTranslation()
  const documentTitle = compact([title, useOptionalBusiness()?.business.name, t('common.appName')]).join(' · ')
  useEffect(() => {
    document.title = documentTitle
  }, [documentTitle])
}
