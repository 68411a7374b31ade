const { readdirSync } = require('node:fs');
const path = require('node:path');
const { version } = require('./package.json');
const upiApps = require('./src/platform/phone/upi-apps.json');

const APP_ID = 'com.urjapath.app';
const BRAND_GREEN = '#047857';
/** The NDEF application of NFC Forum Type 4 tags, in versions 2 and 1 of the specification. */
const NDEF_APPLICATION_IDS = ['D2760000850101', 'D2760000850100'];

const localesDirectory = path.dirname(require.resolve('@urjapath/strings/locales/en.json'));
const languages = readdirSync(localesDirectory)
  .filter((file) => file.endsWith('.json'))
  .map((file) => path.basename(file, '.json'));

const getLocalePath = (language) => path.join(localesDirectory, `${language}.json`);

// Android compresses assets but not bytecode. English, the fallback, is in the bytecode.
const assetPaths = [
  ...languages.filter((language) => language !== 'en').map(getLocalePath),
  path.join(require.resolve('@urjapath/domain/towns'), '../towns.json'),
];

function readPermissionPrompts(language) {
  return require(getLocalePath(language)).device.permissions;
}

/** Builds a language's InfoPlist.strings. Android takes no prompt text from the app. */
function buildNativeLocale(language) {
  const { camera, photos, location, motion, nfc } = readPermissionPrompts(language);
  return {
    ios: {
      NSCameraUsageDescription: camera,
      NSPhotoLibraryUsageDescription: photos,
      NSLocationWhenInUseUsageDescription: location,
      NSMotionUsageDescription: motion,
      NFCReaderUsageDescription: nfc,
    },
  };
}

const defaultPrompts = readPermissionPrompts('en');

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Urjapath',
  slug: 'urjapath',
  scheme: 'urjapath',
  version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: BRAND_GREEN,
  locales: Object.fromEntries(languages.map((language) => [language, buildNativeLocale(language)])),
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      LSApplicationQueriesSchemes: upiApps.map(({ payUrl }) => payUrl.split(':')[0]),
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_GREEN,
    },
    // WRITE_EXTERNAL_STORAGE stays: expo-image-picker's camera requires it below Android 10.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    '@rnmapbox/maps',
    '@react-native-community/datetimepicker',
    // The iOS 27 SDK requires the scene life cycle. Expo enables it by default from SDK 58.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-camera',
      {
        cameraPermission: defaultPrompts.camera,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['expo-image-picker', { photosPermission: defaultPrompts.photos, microphonePermission: false }],
    ['expo-asset', { assets: assetPaths }],
    ['expo-localization', { supportedLocales: languages, supportsRTL: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: defaultPrompts.location,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // Never shown, but the module links CoreMotion, so Apple rejects a build without it.
        motionUsagePermission: defaultPrompts.motion,
        // Crew start tracking in the foreground, so the "always" permission is never needed.
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/notification-icon.png',
        isIosBackgroundLocationEnabled: true,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_GREEN }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: '#FFFFFF',
        dark: { backgroundColor: '#0B0F0E' },
      },
    ],
    [
      'react-native-nfc-manager',
      {
        nfcPermission: defaultPrompts.nfc,
        includeNdefEntitlement: false,
        selectIdentifiers: NDEF_APPLICATION_IDS,
      },
    ],
  ],
};
