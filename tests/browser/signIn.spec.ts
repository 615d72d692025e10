import { portById } from "@core/chart";
import { randomUUID } from "node:crypto";
import { answerDialog, answerSetup, expectInView, field, radio } from "./controls";
import { expect, test } from "./fixtures";

const newEmail = () => `tuna+${randomUUID().slice(0, 8)}@blueseam.test`;
const mapOf = (phone) => phone.button("Log catch");

const accept = (phone) => phone.button("I understand and accept").click();

const signedInUid = (phone) =>
  phone.page.evaluate(() => JSON.parse(localStorage.getItem("session")).value.account?.uid);

async function askForCode(phone, email, typed = email) {
  await phone.page.getByLabel("Email address").fill(typed);
  await phone.button("Email me a code").click();
  await expect(phone.text("Check your email")).toBeVisible();
  const mail = (await phone.standIn("/mail")).find(({ to }) => to === email);
  return { ...mail, code: mail.subject.slice(0, 6) };
}

/** Goes through a provider's page. `swapped` makes it answer some other request than the app's. */
async function visit(phone, provider, { email, press = "Continue", swapped = null }) {
  const opening = phone.page.waitForEvent("popup");
  await phone.button(`Continue with ${provider}`).click();
  const popup = await opening;
  await popup.waitForURL(/oauth/);
  if (swapped) await popup.goto(popup.url().replace(`${swapped}=`, `${swapped}=another`));
  await popup.getByLabel("Email").fill(email);
  const closing = popup.waitForEvent("close");
  await popup.getByRole("button", { name: press }).click({ noWaitAfter: true });
  await closing;
}

test("acceptance 1: the map opens only after the disclaimer is accepted", async ({ phone }) => {
  await phone.open({ fresh: true });
  await expect(phone.text("Not for navigation")).toBeVisible();
  await expect(phone.text(/official forecasts.*notices to mariners/)).toBeVisible();
  await expect(mapOf(phone)).toBeHidden();

  await accept(phone);
  await phone.setSignal("off");
  await phone.button("Continue as guest").click();
  await phone.button(/^Southeast Alaska/).click();
  await expect(phone.text(/^No lightning watch/)).toBeVisible();
  await phone.text("Sitka, AK").click();
  await phone.button("Back").click();
  await field(phone, "Search ports").fill("venice");
  await phone.text("Venice, LA").click();
  await expect(radio(phone, /^Yellowfin/)).toBeChecked();
  await radio(phone, /^Wahoo/).click();
  await phone.button("Continue").click();
  await field(phone, "Length (ft)").fill("36");

  await phone.restart();
  await expect(field(phone, "Length (ft)")).toHaveValue("36");
  await phone.button("Skip").click();
  await expect(mapOf(phone)).toBeVisible();

  await phone.restart();
  await expect(phone.text("Wahoo")).toBeVisible();
  await phone.tab("Account");
  await expect(phone.text("Guest")).toBeVisible();
  await expect(radio(phone, "Feet")).toBeChecked();
  await phone.text("Venice, LA").click();
  await field(phone, "Search ports").fill("depoe");
  await phone.text("Depoe Bay, OR").click();
  await phone.tab("Map");
  await expectInView(phone, [portById("depoe-bay-or")]);
  await expect(phone.text("Albacore")).toBeVisible();
});

test("a guest signs in with a typed code, and the catch that asked for it is logged", async ({
  phone,
}) => {
  const email = newEmail();
  await phone.open();
  await phone.button("Log catch").click();
  await expect(phone.text(/^Sign in to log a catch/)).toBeVisible();
  await phone.button("Email me a code").click();
  await expect(phone.text("Enter an address like name@example.com.")).toBeVisible();

  const { code, subject } = await askForCode(phone, email, ` ${email.toUpperCase()} `);
  await phone.button("Dev panel").click();
  await expect(phone.text(subject)).toBeVisible();
  await answerDialog(phone, "Close");

  await field(phone, "Code").fill(code === "000000" ? "111111" : "000000");
  await phone.button("Sign in").click();
  await expect(phone.text(/That code is not right/)).toBeVisible();
  await field(phone, "Code").fill(code);
  await phone.button("Sign in").click();
  await expect(phone.text("Catch logged")).toBeVisible();
});

test("the mail's link fills the code in", async ({ phone, page }) => {
  const email = newEmail();
  await phone.open({ fresh: true });
  await accept(phone);
  await phone.button("Continue with email").click();
  const { link, code } = await askForCode(phone, email);

  await page.goto(link, { waitUntil: "commit" });
  await expect(field(phone, "Code")).toHaveValue(code);
  await phone.button("Sign in").click();
  await answerSetup(phone, "Newport, OR");
  await phone.tab("Account");
  await expect(phone.text(email)).toBeVisible();
});

test("Apple and Google lead to one account, a reply to another request is refused, and deleting revokes Apple's grant", async ({
  phone,
}) => {
  const email = newEmail();
  await phone.open({ fresh: true });
  await accept(phone);

  await visit(phone, "Apple", { email, swapped: "state" });
  await expect(phone.text(/^Apple could not confirm/)).toBeVisible();
  await visit(phone, "Google", { email, swapped: "nonce" });
  await expect(phone.text(/^Google could not confirm/)).toBeVisible();
  await visit(phone, "Apple", { email, press: "Cancel" });
  await expect(phone.button("Continue with Apple")).toBeEnabled();
  await expect(phone.page.getByRole("alert")).toBeHidden();

  await visit(phone, "Apple", { email });
  await answerSetup(phone, "Ilwaco, WA");
  const uid = await signedInUid(phone);
  await phone.tab("Account");
  await phone.text("Sign out").click();
  await answerDialog(phone, "Sign out");

  await visit(phone, "Google", { email });
  await phone.tab("Account");
  await expect(phone.text(email)).toBeVisible();
  await expect.poll(() => signedInUid(phone)).toBe(uid);

  const hasAppleGrant = () => phone.standIn(`/apple/grants/apple-${email}`);
  await expect.poll(() => hasAppleGrant()).toBe(true);
  await phone.text("Delete account").click();
  await phone.button("Delete my account").click();
  await answerDialog(phone, "Delete forever");
  await expect(phone.button("Continue as guest")).toBeVisible();
  expect(await hasAppleGrant()).toBe(false);
});

test("a test login on Welcome leads on to the map", async ({ phone, page }) => {
  await phone.open({ saved: { onboarding: { disclaimerAcceptedAt: 1, isWelcomed: false } } });
  await expect(phone.button("Continue as guest")).toBeVisible();
  await phone.button("Dev panel").click();
  await page.getByRole("radio", { name: "Free" }).click();
  await expect(mapOf(phone)).toBeVisible();
});
