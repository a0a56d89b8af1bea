import type { Notice } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import styles from './controls.module.css'
import { SignInButton } from './SignInButton'

export const SignInNotice = ({ notice: { tone, title, lines = [], actions } }: { notice: Notice }): ReactNode => (
  <div
    role="alert"
    className={styles.notice}
    style={{ background: `var(--${tone}-background)`, color: `var(--${tone}-text)` }}
  >
    <span>{[title, ...lines].join(' ')}</span>
    {actions?.map((action) => (
      <SignInButton key={action.label} action={action} />
    ))}
  </div>
)
