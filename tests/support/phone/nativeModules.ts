// The native halves that jest-expo leaves blank. Import this before the app.
import "react-native-gesture-handler/jestSetup";

// It registers the root component with the phone, and `renderRouter` renders that instead.
jest.mock("expo-router/entry", () => ({}));
jest.mock("expo/src/environment/ExpoGo", () => ({ isRunningInExpoGo: () => false }));
jest.mock("expo-constants", () => {
  const { default: constants, ...rest } = jest.requireActual("expo-constants");
  const config = jest.requireActual("../../../app.config");
  const settings = {
    BLUESEAM_API_URL: "https://api.invalid",
    BLUESEAM_TILES_URL: "https://tiles.invalid",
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
  getMapBoundaries: async () => ({
    southWest: { latitude: 46, longitude: -126 },
    northEast: { latitude: 48, longitude: -123.5 },
  }),
}));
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
    notifyTaskFinishedAsync: jest.fn(),
    __expo_module_name__: "ExpoTaskManager",
  }),
);
