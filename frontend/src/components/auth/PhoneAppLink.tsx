import { useTranslation } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import styles from './controls.module.css'

/** On a touch screen, a link that opens `path` of this server in the phone app. */
export const PhoneAppLink = ({ path }: { path: string }): ReactNode => {
  const { t } = useTranslation()
  const { pathname, origin } = new URL(path, location.origin)
  return (
    matchMedia('(pointer: coarse)').matches && (
      <a className={styles.text} href={`rentlark:/${pathname}?server=${encodeURIComponent(origin)}`}>
        {t('auth.invite.openInApp')}
      </a>
    )
  )
}
