import type { TabCoordinator } from '@rentlark/app-core'

const channel = new BroadcastChannel('rentlark-uploads')

export const tabCoordinator: TabCoordinator = {
  // Web Locks exist only in a secure context. Elsewhere, the idempotency keys still prevent duplicates.
  runExclusively: async (lockName, run) =>
    window.isSecureContext ? await navigator.locks.request(lockName, run) : run(),
  notifyOtherTabs: () => channel.postMessage(null),
  subscribeToOtherTabs: (listener) => {
    channel.addEventListener('message', listener)
    return () => channel.removeEventListener('message', listener)
  },
}
