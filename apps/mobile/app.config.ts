// Expo compiles this file alone. The hook lets it import the theme.
import 'tsx/cjs'
import type { ExpoConfig } from 'expo/config'
import { PALETTES } from './lib/theme'

const APP_ID = 'app.tornleaf'
const SPLASH = './assets/splash.png'

const photosPermission =
  'Tornleaf copies the photos that you choose into your deck, at full quality.'
const cameraPermission =
  'Tornleaf uses the camera to photograph a card that you have made.'
const localNetworkPermission =
  'Tornleaf reaches your sync server on this network, to keep your devices in step.'

const config: ExpoConfig = {
  name: 'Tornleaf',
  slug: 'tornleaf',
  version: '1.0.0',
  scheme: 'tornleaf',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: { NSLocalNetworkUsageDescription: localNetworkPermission },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: PALETTES.light.primary,
    },
    allowBackup: false,
    // Expo's template and libraries declare these, and the app uses none.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
    ],
  },
  plugins: [
    'expo-router',
    'expo-localization',
    [
      'expo-splash-screen',
      {
        image: SPLASH,
        imageWidth: 180,
        backgroundColor: PALETTES.light.background,
        dark: { image: SPLASH, backgroundColor: PALETTES.dark.background },
      },
    ],
    [
      'expo-image-picker',
      { photosPermission, cameraPermission, microphonePermission: false },
    ],
    [
      'expo-media-library',
      {
        photosPermission,
        savePhotosPermission: false,
        // The grid of allowed photos has its own button to allow more.
        preventAutomaticLimitedAccessAlert: true,
        // An app that only picks photos needs no access to the whole library.
        granularPermissions: [],
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
  ],
}

export default config
