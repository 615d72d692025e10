import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { EXAMPLE_SETTINGS, runExpo } from "./expo";

const ourReason = (key: string) =>
  new RegExp(`<key>NS${key}UsageDescription</key>\\s*<string>Blueseam `);
const permission = (name: string) =>
  new RegExp(`<uses-permission android:name="[a-z.]+\\.${name}"/>`);

const EXPECTED: Record<string, { has: RegExp[]; lacks?: RegExp[] }> = {
  "ios/Blueseam/Info.plist": {
    has: [
      ...["LocationWhenInUse", "LocationAlwaysAndWhenInUse", "Camera", "PhotoLibrary"].map(
        ourReason,
      ),
      /UIBackgroundModes<\/key>\s*<array>(\s*<string>\w+<\/string>)*\s*<string>location</,
      /UIBackgroundModes<\/key>\s*<array>(\s*<string>\w+<\/string>)*\s*<string>processing</,
      /BGTaskSchedulerPermittedIdentifiers/,
      /CFBundleURLSchemes<\/key>\s*<array>\s*<string>blueseam</,
      /LSItemContentTypes<\/key>\s*<array>\s*<string>com\.topografix\.gpx</,
      /LSSupportsOpeningDocumentsInPlace<\/key>\s*<false/,
      new RegExp(EXAMPLE_SETTINGS.GOOGLE_MAPS_IOS_KEY),
    ],
    // The second is the wording of a permission text that nobody wrote.
    lacks: [/NSMicrophoneUsageDescription/, /Allow \$\(PRODUCT_NAME\)/],
  },
  "ios/Blueseam/PrivacyInfo.xcprivacy": {
    has: [/PreciseLocation/, /NSPrivacyTracking<\/key>\s*<false/],
  },
  "ios/Blueseam/Images.xcassets/AppIcon.appiconset/Contents.json": { has: [/1024x1024@1x\.png/] },
  "ios/Blueseam/SplashScreen.storyboard": { has: [/SplashScreenLogo/] },
  "ios/Blueseam/Blueseam.entitlements": { has: [/usernotifications\.time-sensitive/] },
  "ios/Podfile": { has: [/react-native-maps\/Google/] },
  "android/app/src/main/AndroidManifest.xml": {
    has: [
      ...[
        "ACCESS_FINE_LOCATION",
        "ACCESS_BACKGROUND_LOCATION",
        "FOREGROUND_SERVICE_LOCATION",
        "SCHEDULE_EXACT_ALARM",
        "CAMERA",
        "BILLING",
      ].map(permission),
      /android:scheme="blueseam"/,
      /android:scheme="content" android:mimeType="application\/gpx\+xml"/,
      new RegExp(EXAMPLE_SETTINGS.GOOGLE_MAPS_ANDROID_KEY),
    ],
    lacks: [permission("RECORD_AUDIO")],
  },
  "android/app/src/main/res/mipmap-anydpi-v26/ic_launcher.xml": { has: [/ic_launcher_monochrome/] },
  "android/gradle.properties": { has: [/AsyncStorage_db_size_in_MB=\d{3}/] },
};

/** Generates both native projects, on a copy because that rewrites package.json, and checks them. */
export function inspectNativeProjects(): string[] {
  const copy = mkdtempSync(path.join(tmpdir(), "blueseam-prebuild-"));
  try {
    for (const name of ["package.json", "app.config.js", "config", "assets"])
      cpSync(name, path.join(copy, name), { recursive: true });
    symlinkSync(path.resolve("node_modules"), path.join(copy, "node_modules"));
    runExpo(copy, "prebuild", "--no-install");

    return Object.entries(EXPECTED).flatMap(([name, { has, lacks = [] }]) => {
      if (!existsSync(path.join(copy, name))) return [`${name} was not generated.`];
      const text = readFileSync(path.join(copy, name), "utf8");
      return [
        ...has
          .filter((pattern) => !pattern.test(text))
          .map((pattern) => `${name} lacks ${pattern}.`),
        ...lacks
          .filter((pattern) => pattern.test(text))
          .map((pattern) => `${name} holds ${pattern}.`),
      ];
    });
  } finally {
    rmSync(copy, { recursive: true });
  }
}
