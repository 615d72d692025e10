import { realBillingServices } from "@functions/billing/production";

afterEach(() => jest.restoreAllMocks());

test("a missing billing setting fails by name", async () => {
  jest.replaceProperty(process, "env", {} as any);
  await expect(realBillingServices.apple()).rejects.toThrow("APP_STORE_BUNDLE_ID");
  await expect(realBillingServices.google()).rejects.toThrow("PLAY_PACKAGE_NAME");
  expect(realBillingServices.checkout).toThrow("CHECKOUT_URL");
});

test("no token goes to a checkout without encryption", () => {
  jest.replaceProperty(process, "env", { CHECKOUT_URL: "http://127.0.0.1/pay" } as any);
  expect(realBillingServices.checkout).toThrow("HTTPS");
});
