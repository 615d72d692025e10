import AsyncStorage from "@react-native-async-storage/async-storage";
import written from "@tests/fixtures/format-1.json";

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
  const boat = await jest.requireActual("@/preferences/boat").loadBoat();
  jest.requireActual("@/services/queries").queryClient.clear();

  for (const [key, value] of Object.entries({ ...stores, "accounts/skipper/boat": boat }))
    expect(value).toMatchObject(JSON.parse(written.storage[key]).value);
});
