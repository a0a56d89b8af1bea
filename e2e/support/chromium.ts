import which from 'which'

const EXECUTABLE_NAMES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
]

// Chromium reads only the last --disable-features, so this list replaces Playwright's.
const DISABLED_FEATURES = [
  // Each of these starts a renderer process per browser context, which no test uses.
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  // A page served by interception counts as a public site. Under CPU load, this check intermittently denies its
  // requests to the test server, even with the `local-network-access` permission.
  'LocalNetworkAccessChecks',
  // Playwright disables these for deterministic navigation, and to prevent background requests.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
]

/** Gives Chromium a synthetic camera, and keeps it from contacting any host but this machine. */
export const CHROMIUM_ARGUMENTS = [
  '--use-fake-device-for-media-stream',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-domain-reliability',
  `--disable-features=${DISABLED_FEATURES.join()}`,
  '--disable-sync',
  '--no-pings',
  '--no-proxy-server',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
]

/** Returns the path of Chromium, or ends the process with a one-line message. */
export const findChromium = (): string => {
  const names = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : EXECUTABLE_NAMES
  const executablePath = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean)
  if (!executablePath) {
    console.error('Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.')
    process.exit(1)
  }
  return executablePath
}
