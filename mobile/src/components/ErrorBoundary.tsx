import { useTranslation } from '@rentlark/app-core'
import { Component, type ReactNode } from 'react'
import { ErrorState } from './EmptyState'
import { Screen } from './Screen'

const ErrorScreen = ({ onRetry }: { onRetry: () => void }): ReactNode => {
  const { t } = useTranslation()
  return (
    <Screen title={t('common.appName')}>
      <ErrorState message={t('errors.codes.internal_error')} onRetry={onRetry} />
    </Screen>
  )
}

/** Contains a rendering error to one screen, whose header still leads to the others. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false }

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true }
  }

  override render(): ReactNode {
    return this.state.hasFailed ? (
      <ErrorScreen onRetry={() => this.setState({ hasFailed: false })} />
    ) : (
      this.props.children
    )
  }
}
