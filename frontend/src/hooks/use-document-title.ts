import { compact, useOptionalBusiness, useTranslation } from '@rentlark/app-core'
import { useEffect } from 'react'

/** Sets the document's title and language. */
export const useDocumentTitle = (title: string): void => {
  const { t, language } = useTranslation()
  const documentTitle = compact([title, useOptionalBusiness()?.business.name, t('common.appName')]).join(' · ')
  useEffect(() => {
    document.title = documentTitle
    document.documentElement.lang = language
  }, [documentTitle, language])
}
