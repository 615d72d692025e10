import AsyncStorage from "@react-native-async-storage/async-storage";
import written from "@tests/fixtures/format-1.json";
import { memoryFiles } from "@tests/support/memoryFiles";

jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));

// Phones hold data like this for good. If this fails, migrate it; never rewrite the file.
test("the sign-in, plan, settings and boat of format 1 open", async () => {
  await AsyncStorage.multiSet(Object.entries(written.storage));
  // The stores are read as their module loads.
  const states = jest.requireActual("@/services/storedStates");
  const stores = {
    session: states.sessionState,
    onboarding: states.onboardingState,
    preferences: states.preferencesState,
    entitlement: states.entitlementState,
    layers: states.layersState,
    theme: states.themeState,
  };
  await jest.requireActual("@/services/storedState").storedStatesLoaded();
  jest.requireActual("@/services").provideServices({ files: memoryFiles() });
  await jest.requireActual("@/preferences/settings").saveSettings({});
  const boat = jest.requireActual("@/preferences/boat").readBoat();

  for (const [key, value] of Object.entries({ ...stores, "accounts/skipper/boat": boat }))
    expect(value).toMatchObject(JSON.parse(written.storage[key]).value);
});
