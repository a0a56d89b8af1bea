/// <reference types="vite-plugin-pwa/react" />

interface ImportMetaEnv {
  /** Differs between builds. */
  readonly BUILD_ID: string
}
