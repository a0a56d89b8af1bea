import { useLanguageChoice } from '@rentlark/app-core/auth'
import type { ReactNode } from 'react'
import styles from './controls.module.css'

export const LanguageButtons = (): ReactNode => {
  const choice = useLanguageChoice()
  return (
    <div role="group" aria-label={choice.label} className={styles.row}>
      {choice.options.map(({ value, label }) => (
        <button
          key={value}
          type="button"
          className={styles.button}
          lang={value}
          aria-pressed={value === choice.value}
          onClick={() => choice.setValue(value)}
        >
          {label}
        </button>
      ))}
    </div>
  )
}
