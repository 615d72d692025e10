const path = require("node:path");
const fileTypes = require("./config/fileTypes");
const privacyManifests = require("./config/privacyManifest");

// The two variants install side by side. Development is the default, so that a local build never
// replaces the store's app, and the logbook in it.
const VARIANTS = {
  development: { name: "Blueseam Dev", id: "app.blueseam.dev", scheme: "blueseam-dev" },
  production: { name: "Blueseam", id: "app.blueseam", scheme: "blueseam" },
};

const variant = VARIANTS[process.env.APP_VARIANT || "development"];
if (!variant) throw new Error("APP_VARIANT must be development or production.");

/** Read in the app with `buildSetting`. They ship inside it, so none is a secret. */
const SETTINGS = {
  BLUESEAM_API_URL: process.env.BLUESEAM_API_URL,
  BLUESEAM_TILES_URL: process.env.BLUESEAM_TILES_URL,
  BLUESEAM_FIREBASE_API_KEY: process.env.BLUESEAM_FIREBASE_API_KEY,
  BLUESEAM_FIREBASE_PROJECT_ID: process.env.BLUESEAM_FIREBASE_PROJECT_ID,
  BLUESEAM_APPLE_CLIENT_ID: process.env.BLUESEAM_APPLE_CLIENT_ID,
  BLUESEAM_GOOGLE_CLIENT_ID: process.env.BLUESEAM_GOOGLE_CLIENT_ID,
};

const MAP_KEYS = {
  GOOGLE_MAPS_IOS_KEY: process.env.GOOGLE_MAPS_IOS_KEY,
  GOOGLE_MAPS_ANDROID_KEY: process.env.GOOGLE_MAPS_ANDROID_KEY,
};

const missing = Object.entries({ ...SETTINGS, ...MAP_KEYS }).find(([, value]) => !value);
if (missing && variant === VARIANTS.production) {
  throw new Error(`The setting ${missing[0]} is missing. See .env.example.`);
}

const DEEP_BLUE = "#073A80";
const CAMERA_REASON = "Blueseam uses the camera to add photos to your catches and observations.";
const TRACK_REASON =
  "Blueseam keeps recording your track while the screen is off. It does so only between Start and Stop.";

// The dev entry's project extends this file from another folder.
const file = (name) => path.join(__dirname, name);

module.exports = {
  name: variant.name,
  slug: "blueseam",
  version: require("./package.json").version,
  scheme: variant.scheme,
  orientation: "portrait",
  platforms: ["ios", "android"],
  icon: file("assets/icon.png"),
  userInterfaceStyle: "automatic",
  ios: {
    bundleIdentifier: variant.id,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    entitlements: { "com.apple.developer.usernotifications.time-sensitive": true },
    infoPlist: fileTypes.infoPlist,
    privacyManifests,
  },
  android: {
    package: variant.id,
    adaptiveIcon: {
      foregroundImage: file("assets/icon-tuna.png"),
      monochromeImage: file("assets/icon-tuna.png"),
      backgroundImage: file("assets/icon-water.png"),
    },
    intentFilters: fileTypes.intentFilters,
    permissions: [
      // expo-task-manager schedules its jobs as persistent, which Android allows only with this.
      "android.permission.RECEIVE_BOOT_COMPLETED",
      // Without it, the reminder to turn for home may come an hour late.
      "android.permission.SCHEDULE_EXACT_ALARM",
    ],
    blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
  },
  experiments: { typedRoutes: true, reactCompiler: true },
  plugins: [
    ["expo-router", { sitemap: false }],
    "expo-background-task",
    "expo-font",
    "expo-iap",
    [
      "expo-splash-screen",
      { image: file("assets/icon-tuna.png"), imageWidth: 240, backgroundColor: DEEP_BLUE },
    ],
    ["expo-notifications", { icon: file("assets/notification.png"), color: DEEP_BLUE }],
    [
      "react-native-maps",
      {
        iosGoogleMapsApiKey: MAP_KEYS.GOOGLE_MAPS_IOS_KEY,
        androidGoogleMapsApiKey: MAP_KEYS.GOOGLE_MAPS_ANDROID_KEY,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Blueseam shows your boat on the chart and saves where you log each catch.",
        locationAlwaysAndWhenInUsePermission: TRACK_REASON,
        locationAlwaysPermission: TRACK_REASON,
        motionUsagePermission: false,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: file("assets/notification.png"),
      },
    ],
    [
      "expo-camera",
      {
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      "expo-image-picker",
      {
        photosPermission: "Blueseam copies the photos that you choose into your logbook.",
        cameraPermission: CAMERA_REASON,
        microphonePermission: false,
      },
    ],
    [file("config/withStorageSize.js"), { megabytes: 256 }],
  ],
  extra: { settings: SETTINGS },
};
