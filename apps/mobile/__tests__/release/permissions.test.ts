import { execFileSync } from 'node:child_process'
import { existsSync, readFileSync } from 'node:fs'
import path from 'node:path'

const PROJECT = path.join(__dirname, '../..')

function ask(tool, args) {
  const command = [
    require.resolve(`expo/bin/${tool}`),
    ...args.split(' '),
    '--json',
  ]
  return JSON.parse(execFileSync(process.execPath, command, { cwd: PROJECT }))
}

/** Gradle merges these into the app's manifest, and Expo's own answer leaves them out. */
function permissionsOfLibraries() {
  const { modules } = ask('autolinking', 'resolve --platform android')
  const { dependencies } = ask(
    'autolinking',
    'react-native-config --platform android',
  )
  return [
    ...modules.flatMap(({ projects = [] }) => projects),
    ...Object.values(dependencies).flatMap(
      ({ platforms }) => platforms.android ?? [],
    ),
  ]
    .map(({ sourceDir }) =>
      path.join(sourceDir, 'src/main/AndroidManifest.xml'),
    )
    .filter((manifest) => existsSync(manifest))
    .flatMap((manifest) => [
      ...readFileSync(manifest, 'utf8').matchAll(
        /<uses-permission[^>]*android:name="([^"]+)"/g,
      ),
    ])
    .map(([, name]) => name)
}

const { ios, android } = ask('cli', 'config --type introspect')._internal
  .modResults
const { manifest } = android.manifest
const fromLibraries = permissionsOfLibraries()

test('On iOS the app asks only for photos, the camera and the local network, in its own words', () => {
  const prompts = Object.entries(ios.infoPlist).filter(([key]) =>
    key.endsWith('UsageDescription'),
  )
  const ownWords = expect.stringMatching(/^Tornleaf /)

  expect(Object.fromEntries(prompts)).toEqual({
    NSPhotoLibraryUsageDescription: ownWords,
    NSCameraUsageDescription: ownWords,
    NSLocalNetworkUsageDescription: ownWords,
  })
  expect(ios.entitlements).toEqual({})
})

test('On Android the app and its libraries ask for no permission that the app does not use', () => {
  const own = manifest['uses-permission'].map(({ $ }) => $)
  const asked = new Set([
    ...fromLibraries,
    ...own.map((each) => each['android:name']),
  ])
  for (const each of own)
    if (each['tools:node'] === 'remove') asked.delete(each['android:name'])

  expect([...asked].sort()).toEqual([
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ])
  const storage = own.filter((each) =>
    each['android:name'].endsWith('_STORAGE'),
  )
  expect(storage.map((each) => each['android:maxSdkVersion'])).toEqual([
    '32',
    '32',
  ])
})

test('Android does not copy the deck to a cloud backup', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false')
})
