import { fileURLToPath } from 'node:url'
import react from '@vitejs/plugin-react'
import { defineConfig, type Rolldown } from 'vite'
import { VitePWA } from 'vite-plugin-pwa'

const HEADER_COLOR = '#1a1a1a'

const LANGUAGE_MODULE_PATTERN = /\/(?:packages\/lang\/src\/|locales\/pickers-)([a-z]{2})[/.]/

/** Puts the language into the name of a chunk of one language's text, which is how sw.ts recognizes it. */
const getChunkFileName = ({ moduleIds }: Rolldown.PreRenderedChunk): string => {
  const language = moduleIds.map((id) => LANGUAGE_MODULE_PATTERN.exec(id)?.[1]).find(Boolean)
  return language ? `assets/language.${language}.[hash].js` : 'assets/[name]-[hash].js'
}

export default defineConfig({
  plugins: [
    react(),
    VitePWA({
      // use-service-worker.ts registers the worker, and decides when a new release takes over.
      registerType: 'prompt',
      injectRegister: false,
      manifest: {
        name: 'Rentlark',
        short_name: 'Rentlark',
        display: 'standalone',
        theme_color: HEADER_COLOR,
        background_color: HEADER_COLOR,
        icons: [
          { src: '/icon-192.png', sizes: '192x192', type: 'image/png' },
          { src: '/icon-512.png', sizes: '512x512', type: 'image/png' },
          { src: '/icon-512.png', sizes: '512x512', type: 'image/png', purpose: 'maskable' },
        ],
      },
      strategies: 'injectManifest',
      srcDir: 'src/service-worker',
      filename: 'sw.ts',
      injectManifest: { globPatterns: ['**/*.{html,js,css,svg}'], rollupFormat: 'iife' },
    }),
  ],
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  define: { 'import.meta.env.BUILD_ID': JSON.stringify(Date.now().toString(36)) },
  // e2e/web/download-size.spec.ts checks the compressed size of what a page loads.
  build: {
    rolldownOptions: { output: { chunkFileNames: getChunkFileName } },
    reportCompressedSize: false,
    chunkSizeWarningLimit: 700,
  },
})
