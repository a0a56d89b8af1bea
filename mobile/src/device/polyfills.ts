import { getRandomValues } from 'expo-crypto'

// Hermes has no Web Crypto, and nanoid calls crypto.getRandomValues.
if (!globalThis.crypto?.getRandomValues) {
  Object.defineProperty(globalThis, 'crypto', { value: { getRandomValues }, configurable: true })
}
