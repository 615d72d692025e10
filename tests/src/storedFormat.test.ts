import AsyncStorage from "@react-native-async-storage/async-storage";
import written from "@tests/fixtures/format-1.json";

// Phones hold data like this for good. If this fails, migrate it; never rewrite the file.
test("the sign-in, plan, settings and boat of format 1 open", async () => {
  await AsyncStorage.multiSet(Object.entries(written.storage));
  // Each store is read as its module loads.
  const stores = {
    session: jest.requireActual("@/services/session").sessionState,
    onboarding: jest.requireActual("@/account/onboarding").onboardingState,
    preferences: jest.requireActual("@/account/preferences").preferencesState,
    entitlement: jest.requireActual("@/billing/entitlement").entitlementState,
    layers: jest.requireActual("@/layers/settings").layersState,
    theme: jest.requireActual("@/ui/theme").themeState,
  };
  await jest.requireActual("@/services/savedState").savedStatesLoaded();
  const boat = await jest.requireActual("@/trips/boat").loadBoat();
  jest.requireActual("@/services/queries").queryClient.clear();

  for (const [key, value] of Object.entries({ ...stores, "accounts/skipper/boat": boat }))
    expect(value).toMatchObject(JSON.parse(written.storage[key]).value);
});
