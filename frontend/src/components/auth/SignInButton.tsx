import { useAction, type Action } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import styles from './controls.module.css'

interface SignInButtonProps {
  action: Action
  variant?: 'outlined' | 'text'
}

export const SignInButton = ({ action, variant = 'outlined' }: SignInButtonProps): ReactNode => {
  const { isPending, disabledReason, run } = useAction(action)
  return (
    <button
      type="button"
      className={styles[variant]}
      disabled={disabledReason !== null}
      aria-busy={isPending}
      onClick={run}
    >
      {isPending && <span className={styles.spinner} />}
      {action.label}
    </button>
  )
}
