import './config/zod'
import { createRuntime } from '@rentlark/app-core'
import { StrictMode } from 'react'
import { createRoot } from 'react-dom/client'
import { App } from './App'
import { createWebPlatform } from './config/platform'

createRoot(document.getElementById('root') as HTMLElement).render(
  <StrictMode>
    <App runtime={createRuntime(createWebPlatform())} />
  </StrictMode>,
)
