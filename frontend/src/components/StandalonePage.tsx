import { PALETTES, useTranslation } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { useDocumentTitle } from '@/hooks/use-document-title'
import { Logo } from './Logo'
import styles from './StandalonePage.module.css'

interface StandalonePageProps {
  title: string
  subtitle?: string
  /** Shown below the panel. */
  footer?: ReactNode
  children?: ReactNode
}

/** A page without the drawer, for visitors who may be signed out. */
export const StandalonePage = ({ title, subtitle, footer, children }: StandalonePageProps): ReactNode => {
  const { t } = useTranslation()
  useDocumentTitle(title)

  return (
    <>
      <header className={styles.header}>
        <div className={styles.brand}>
          <Logo size={52} color={PALETTES.dark.accent} />
          {t('common.appName')}
        </div>
        <p className={styles.tagline}>{t('auth.tagline')}</p>
      </header>
      <main className={styles.main}>
        <div className={styles.panel}>
          <div>
            <h1 className={styles.title}>{title}</h1>
            {subtitle && <p className={styles.subtitle}>{subtitle}</p>}
          </div>
          {children}
        </div>
        {footer}
      </main>
    </>
  )
}
