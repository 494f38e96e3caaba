import type { ExpoConfig } from 'expo/config';

const PAGE_LIGHT = '#f4f6fb';
const PAGE_DARK = '#080a0f';
const BRAND = '#2451c7';

// Expo has one `baseUrl` for all platforms, and on a phone it would move the bundled assets.
const isWebExport = process.argv.includes('export') && process.argv.includes('web');

const config: ExpoConfig = {
  name: 'PathLab',
  slug: 'pathlab',
  version: '0.1.0',
  scheme: 'pathlab',
  platforms: ['android', 'ios', 'web'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: 'app.pathlab.mobile',
    supportsTablet: true,
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: 'app.pathlab.mobile',
    allowBackup: false,
    permissions: ['android.permission.ACCESS_NETWORK_STATE'],
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      backgroundColor: BRAND,
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
    },
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.WAKE_LOCK',
      'android.permission.ACCESS_WIFI_STATE',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    [
      'expo-camera',
      {
        cameraPermission: 'PathLab uses the camera to read the barcode on a sample tube.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-local-authentication',
      { faceIDPermission: 'PathLab uses Face ID to unlock the app without your password.' },
    ],
    './plugins/withoutScannerMetrics',
    './plugins/withHiddenRecents',
    ['expo-secure-store', { configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 112,
        backgroundColor: PAGE_LIGHT,
        dark: { image: './assets/splash.png', backgroundColor: PAGE_DARK },
      },
    ],
  ],
  experiments: {
    typedRoutes: true,
    reactCompiler: true,
    ...(isWebExport && { baseUrl: '/app' }),
  },
};

export default config;
