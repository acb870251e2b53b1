const { version } = require('./package.json');
const { ios: permissionTexts } = require('./locales/en.json');

const APPLICATION_ID = 'app.vikha';

function createAppConfig({ isDevelopment }) {
  return {
    name: 'Vikha',
    slug: 'vikha',
    scheme: 'vikha',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${__dirname}/assets/icon.png`,
    locales: { en: require('./locales/en.json'), uk: require('./locales/uk.json') },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
      infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: isDevelopment } },
    },
    android: {
      package: APPLICATION_ID,
      // The storage permissions stay: expo-image-picker needs them for the camera before Android 10.
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
      adaptiveIcon: { foregroundImage: `${__dirname}/assets/adaptive-icon.png`, backgroundColor: '#B5381F' },
    },
    plugins: [
      'expo-router',
      'expo-web-browser',
      ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
      ['expo-localization', { supportedLocales: ['en', 'uk'] }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: `${__dirname}/assets/splash-icon.png`,
          imageWidth: 140,
          backgroundColor: '#F7F7F7',
          dark: { backgroundColor: '#101010' },
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: permissionTexts.NSLocationWhenInUseUsageDescription,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: permissionTexts.NSCameraUsageDescription,
          photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
          microphonePermission: false,
        },
      ],
      [
        'react-native-maps',
        {
          iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY,
          androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY,
        },
      ],
    ],
    experiments: { reactCompiler: true },
  };
}

function createProductionConfig() {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the server's https:// address in a production build, but it is "${apiUrl}". ` +
        'For development, run `npm run dev`.',
    );
  }
  return createAppConfig({ isDevelopment: false });
}

// APP_VARIANT=development builds the native development client, which reaches the dev server over plain HTTP.
module.exports = () =>
  process.env.APP_VARIANT === 'development' ? createAppConfig({ isDevelopment: true }) : createProductionConfig();
module.exports.createAppConfig = createAppConfig;
