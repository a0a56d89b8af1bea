import { useEffect, type ReactNode } from 'react'
import { Logo } from '../Logo'

const RELOAD_DELAY_MS = 3000

/** Reloads if the code or the text that it waits for fails to load, since there is nothing yet to show an error with. */
export const SplashScreen = (): ReactNode => {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined
    const scheduleReload = (): void => {
      timer ??= setTimeout(() => location.reload(), RELOAD_DELAY_MS)
    }
    addEventListener('vite:preloadError', scheduleReload)
    return () => {
      clearTimeout(timer)
      removeEventListener('vite:preloadError', scheduleReload)
    }
  }, [])

  return (
    <div aria-busy style={{ display: 'grid', placeItems: 'center', height: '100dvh' }}>
      <Logo size={72} />
    </div>
  )
}
