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
  BLUESEAM_FIREBASE_API_KEY: process.env.BLUESEAM_FIREBASE_API_KEY,
  BLUESEAM_FIREBASE_PROJECT_ID: process.env.BLUESEAM_FIREBASE_PROJECT_ID,
  BLUESEAM_APPLE_CLIENT_ID: process.env.BLUESEAM_APPLE_CLIENT_ID,
  BLUESEAM_GOOGLE_CLIENT_ID: process.env.BLUESEAM_GOOGLE_CLIENT_ID,
};

module.exports = {
  name: variant.name,
  slug: "blueseam",
  version: require("./package.json").version,
  scheme: variant.scheme,
  orientation: "portrait",
  platforms: ["ios", "android"],
  ios: { bundleIdentifier: variant.id, supportsTablet: true },
  android: { package: variant.id },
  plugins: [["expo-router", { sitemap: false }], "expo-font"],
  extra: { settings: SETTINGS },
};
