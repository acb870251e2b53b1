const { version } = require('./package.json');
const { ios: permissionTexts } = require('./locales/en.json');

const APPLICATION_ID = 'app.vikha';

/** Builds the Expo config for a server at `apiUrl`. The dev project calls this with a plain HTTP address. */
function createAppConfig(apiUrl) {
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
    ios: { bundleIdentifier: APPLICATION_ID, config: { usesNonExemptEncryption: false } },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: { foregroundImage: `${__dirname}/assets/adaptive-icon.png`, backgroundColor: '#B5381F' },
    },
    plugins: [
      'expo-router',
      'expo-web-browser',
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

module.exports = () => createAppConfig(process.env.EXPO_PUBLIC_API_URL);
module.exports.createAppConfig = createAppConfig;
