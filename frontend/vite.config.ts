import { fileURLToPath } from 'node:url'
import react from '@vitejs/plugin-react'
import { defineConfig } from 'vite'
import { VitePWA } from 'vite-plugin-pwa'

const HEADER_COLOR = '#1a1a1a'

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
      workbox: {
        globPatterns: ['**/*.{html,js,css,svg}'],
        navigateFallbackDenylist: [/^\/api\//],
        clientsClaim: true,
        inlineWorkboxRuntime: true,
      },
    }),
  ],
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  define: { 'import.meta.env.BUILD_ID': JSON.stringify(Date.now().toString(36)) },
  // e2e/web/download-size.spec.ts checks the compressed size of what a page loads.
  build: { reportCompressedSize: false, chunkSizeWarningLimit: 700 },
})
