import { withAccount } from "@/access/signInGate";
import SignInSheet from "@/app/(sheets)/sign-in";
import * as nativeIntent from "@/app/+native-intent";
import { storedStatesLoaded } from "@/services/storedState";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { providePhone, signInAs } from "@tests/support/phone";
import * as Linking from "expo-linking";
import { router, Stack } from "expo-router";
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";

const action = jest.fn();
const followLinks = jest.spyOn(Linking, "addEventListener");

async function step(change) {
  await act(async () => void change());
  await act(() => jest.runOnlyPendingTimersAsync());
}
const ask = () => step(() => withAccount("Sign in to log a catch.", action));
const signIn = () => step(() => signInAs("ann"));
const openLink = (url) => step(() => followLinks.mock.lastCall[1]({ url }));

beforeEach(async () => {
  await storedStatesLoaded();
  providePhone();
  signInAs(null);
  action.mockClear();
  const client = new QueryClient();
  renderRouter({
    _layout: () => (
      <QueryClientProvider client={client}>
        <Stack />
      </QueryClientProvider>
    ),
    "+native-intent": nativeIntent,
    index: () => null,
    "sign-in": SignInSheet,
  });
});

test("a signed-in user's action runs at once", async () => {
  await signIn();
  withAccount("Sign in to log a catch.", action);
  expect(action).toHaveBeenCalledTimes(1);
});

test("a guest's action runs once after sign-in, also after a double tap", async () => {
  await ask();
  await ask();
  expect(screen.getByText(/^Sign in to log a catch/)).toBeTruthy();
  expect(action).not.toHaveBeenCalled();
  await signIn();
  expect(router.canGoBack()).toBe(false);
  expect(action).toHaveBeenCalledTimes(1);
});

test("closing the sheet drops the action, even if the guest signs in later", async () => {
  await ask();
  await step(() => fireEvent.press(screen.getByLabelText("Close")));
  await step(() => router.navigate("/sign-in"));
  await signIn();
  expect(action).not.toHaveBeenCalled();
});

test("the mail's link fills in the open sheet, and the action still runs", async () => {
  await ask();
  await openLink("blueseam://sign-in?email=ann%2Btuna%40blueseam.test&code=012345");
  expect(screen.getByText("ann+tuna@blueseam.test")).toBeTruthy();
  expect(screen.getByDisplayValue("012345")).toBeTruthy();
  await signIn();
  expect(action).toHaveBeenCalledTimes(1);
});

test("a provider's reply leaves the sheet where it is", async () => {
  await ask();
  await openLink("blueseam://provider-reply#state=abc&id_token=a.b.c");
  expect(screen.getByLabelText("Continue with Google")).toBeTruthy();
});
