// Runs before every test of the app. It fills in the native halves that jest-expo leaves blank.
import { rootLog } from "@/services/log";
import { once } from "es-toolkit/function";
import "react-native-gesture-handler/jestSetup";

// Many tests cause failures on purpose.
rootLog.disable();

// On a phone a waiting timer, such as a backoff's, ends with the app. It must not keep Jest's worker alive.
const setLastingTimeout = setTimeout;
Object.assign(globalThis, {
  setTimeout: (work, ...rest) => setLastingTimeout(work, ...rest).unref(),
});

// React takes a stack trace for each element, and Jest's limit of 100 frames makes that slow.
Error.stackTraceLimit = 10;
// React reads the time for each component, and the preset's mock would keep a record of every call.
performance.now = Date.now;
// React Native's exports are getters that call `require`, which Jest resolves afresh at each use.
const reactNative = jest.requireActual("react-native");
for (const [name, { get }] of Object.entries(Object.getOwnPropertyDescriptors(reactNative)))
  if (get) Object.defineProperty(reactNative, name, { get: once(get) });

jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@expo/ui/community/datetime-picker", () => ({ DateTimePicker: "DateTimePicker" }));
jest.mock("@expo/vector-icons/MaterialCommunityIcons", () => "Icon");
jest.mock("expo-image", () => ({ Image: "Image" }));

// It registers the root component with the phone, and `renderRouter` renders that instead.
jest.mock("expo-router/entry", () => ({}));
jest.mock("expo/src/environment/ExpoGo", () => ({ isRunningInExpoGo: () => false }));
jest.mock("expo-constants", () => {
  const { default: constants, ...rest } = jest.requireActual("expo-constants");
  const config = jest.requireActual("../../app.config");
  const settings = {
    BLUESEAM_API_URL: "https://api.invalid",
    BLUESEAM_TILES_URL: "https://tiles.invalid",
    BLUESEAM_APPLE_CLIENT_ID: "apple-client",
    BLUESEAM_GOOGLE_CLIENT_ID: "google-client",
    BLUESEAM_FIREBASE_API_KEY: "key",
    BLUESEAM_FIREBASE_PROJECT_ID: "demo-blueseam",
  };
  const expoConfig = { ...config, extra: { settings } };
  return {
    ...rest,
    __esModule: true,
    default: { ...constants, executionEnvironment: "bare", expoConfig },
  };
});
jest.mock("expo-crypto/build/ExpoCrypto", () => jest.requireActual("node:crypto"));
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-reanimated/mock", () => ({
  ...jest.requireActual("react-native-reanimated/mock"),
  useReducedMotion: () => false,
  useFrameCallback() {},
}));
jest.mock("react-native-webview", () => ({ WebView: "WebView" }));
jest.mock("react-native-maps/src/specs/NativeAirMapsModule", () => ({
  getMapBoundaries: jest.fn(async () => ({
    southWest: { latitude: 46, longitude: -126 },
    northEast: { latitude: 48, longitude: -123.5 },
  })),
  getCoordinateForPoint: jest.fn(),
}));
// As it loads, the library asks whether the build has Google's SDK.
jest.mock("react-native-maps", () => {
  jest.requireActual("react-native").UIManager.hasViewManagerConfig = () => true;
  return jest.requireActual("react-native-maps");
});
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: sized(800),
    measureFirstChildLayout: sized(800),
    measureItemLayout: sized(60),
  };
});
jest.mock("expo-iap/build/ExpoIapModule", () => {
  const none = async () => [];
  const pricingPhaseList = [{ formattedPrice: "$9.99", priceAmountMicros: "9990000" }];
  const product = {
    type: "subs",
    platform: jest.requireActual("react-native").Platform.OS,
    displayPrice: "$9.99",
    subscriptionOffers: [{ pricingPhasesAndroid: { pricingPhaseList } }],
  };
  const store = {
    initConnection: async () => true,
    addListener: () => ({ remove() {} }),
    getAvailableItems: none,
    getPendingTransactionsIOS: none,
    fetchProducts: async (request, skus = request.skus) => skus.map((id) => ({ id, ...product })),
  };
  return { __esModule: true, default: store, getNativeModule: () => store };
});
jest.mock("expo-notifications/build/NotificationScheduler", () => ({
  scheduleNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [],
}));
jest.mock("expo-notifications/build/NotificationPermissionsModule", () => ({
  getPermissionsAsync: async () => ({ granted: true }),
}));
jest.mock("expo-notifications/build/NotificationsEmitterModule", () =>
  Object.assign(new globalThis.expo.NativeModule(), {
    getLastNotificationResponse: () => null,
    clearLastNotificationResponse() {},
    __expo_module_name__: "ExpoNotificationsEmitter",
  }),
);
jest.mock("expo-notifications/build/NotificationChannelManager", () => ({
  setNotificationChannelAsync() {},
}));
jest.mock("expo-notifications/build/NotificationChannelGroupManager", () => ({}));
jest.mock("expo-task-manager/build/ExpoTaskManager", () =>
  Object.assign(new globalThis.expo.NativeModule(), {
    EVENT_NAME: "execute",
    isTaskRegisteredAsync: jest.fn(async () => false),
    notifyTaskFinishedAsync: jest.fn(),
    __expo_module_name__: "ExpoTaskManager",
  }),
);
jest.mock("expo-background-task/build/ExpoBackgroundTaskModule", () => ({
  getStatusAsync: async () => 2,
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));
