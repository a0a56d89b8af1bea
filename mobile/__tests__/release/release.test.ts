import { execFile } from 'node:child_process'
import { mkdtemp, readFile, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'
import { afterAll, beforeAll, describe, expect, test } from '@jest/globals'

const EXPORT_TIMEOUT_MS = 900_000
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f'
// React Native ships the Hermes compiler for Linux on x64 only.
const hasHermesCompiler = process.platform !== 'linux' || process.arch === 'x64'

const runExpo = async (...commandArguments: string[]): Promise<string> => {
  const { NODE_ENV: _nodeEnvironment, JEST_WORKER_ID: _workerId, ...environment } = process.env
  const { stdout } = await promisify(execFile)('npx', ['--no', '--', 'expo', ...commandArguments], {
    cwd: join(__dirname, '../..'),
    env: { ...environment, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  })
  return stdout
}

describe('the generated native configuration', () => {
  let ios: { infoPlist: Record<string, unknown> }
  let android: {
    manifest: { manifest: { 'uses-permission': { $: Record<string, string> }[] } }
    gradleProperties: object[]
  }

  beforeAll(async () => {
    ;({ ios, android } = JSON.parse(await runExpo('config', '--type', 'introspect', '--json'))._internal.modResults)
  })

  test('asks on iOS for the camera and the photos, and not for the microphone', () => {
    expect(
      Object.fromEntries(Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'))),
    ).toEqual({
      NSCameraUsageDescription: 'Rentlark uses the camera to photograph documents, rental items and damage.',
      NSPhotoLibraryUsageDescription: 'Rentlark attaches the photos that you choose to documents and reports.',
    })
  })

  test('asks on Android for the camera, and removes the microphone even if a library adds it', () => {
    const permissions = android.manifest.manifest['uses-permission'].map(({ $ }) => $)

    expect(permissions).toContainEqual({ 'android:name': 'android.permission.CAMERA' })
    expect(permissions.filter((permission) => /AUDIO|MICROPHONE/.test(permission['android:name']!))).toEqual([
      { 'android:name': 'android.permission.RECORD_AUDIO', 'tools:node': 'remove' },
    ])
  })

  test('registers the rentlark scheme', () => {
    expect(ios.infoPlist.CFBundleURLTypes).toEqual([{ CFBundleURLSchemes: expect.arrayContaining(['rentlark']) }])
    expect(JSON.stringify(android.manifest)).toContain('"android:scheme":"rentlark"')
  })

  test("omits the camera's barcode scanner, which brings Google's ML Kit", () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'expo.camera.barcode-scanner-enabled',
      value: 'false',
    })
  })

  test('raises the AsyncStorage size limit on Android', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '256',
    })
  })
})

describe('the exported bundles', () => {
  let outputDirectory: string
  const readOutput = (path: string) => readFile(join(outputDirectory, path))

  beforeAll(async () => {
    outputDirectory = await mkdtemp(join(tmpdir(), 'rentlark-bundles-'))
    const options = ['--source-maps', '--max-workers', '2', ...(hasHermesCompiler ? [] : ['--no-bytecode'])]
    await runExpo('export', '--output-dir', outputDirectory, ...options)
  }, EXPORT_TIMEOUT_MS)

  afterAll(() => rm(outputDirectory, { recursive: true }))

  test.each(['ios', 'android'])(
    'for %s contain the app, and nothing from dev/ or for the browser',
    async (platform) => {
      const bundlePath: string = JSON.parse(String(await readOutput('metadata.json'))).fileMetadata[platform].bundle
      const sources: string[] = JSON.parse(String(await readOutput(`${bundlePath}.map`))).sources
      const ownSources = sources.filter((source) => !source.includes('node_modules'))

      expect((await readOutput(bundlePath)).toString('hex', 0, 8) === HERMES_MAGIC_NUMBER).toBe(hasHermesCompiler)
      expect(ownSources).toEqual(expect.arrayContaining(['/mobile/src/App.tsx', '/packages/lang/src/de/index.ts']))
      expect(ownSources.filter((source) => /^\/(dev|e2e|backend|frontend)\/|__tests__/.test(source))).toEqual([])
      expect(
        sources.filter((source) =>
          /node_modules\/(react-native-web|react-dom|idb-keyval|@date-fns\/tz)\//.test(source),
        ),
      ).toEqual([])
    },
  )
})
