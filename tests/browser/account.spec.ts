import { checkDeletion, deleteAccount } from "@core/api/account";
import { boundsContain } from "@core/geo";
import { URLS } from "@dev/stack/place";
import { emulatedPlatform } from "@dev/stack/platform";
import { userDoc } from "@functions/platform";
import { answerDialog, answerSetup, choose, openPoint, radio } from "./controls";
import { expect, test } from "./fixtures";

const { db } = emulatedPlatform();

const welcome = (phone) => phone.button("Continue as guest");

async function logCatch(phone) {
  await phone.button("Log catch").click();
  await expect(phone.text("Catch logged")).toBeVisible();
}

/** The app is closed before the signal returns, so only what it saved can carry over. */
async function reopenWithSignal(phone) {
  await phone.page.goto(`${URLS.standIns}/clock`);
  await phone.setSignal("on");
  await phone.restart("/account");
}

/** The keys under which the phone holds anything that names the account. */
const tracesOn = (phone) =>
  phone.page.evaluate(
    (uid) => Object.keys(localStorage).filter((key) => (key + localStorage[key]).includes(uid)),
    phone.account.uid,
  );

test("settings changed with no signal catch up, and follow the user to a new phone", async ({
  phone,
  secondPhone,
}) => {
  const userDocument = async () => (await userDoc(db, phone.account.uid).get()).data();
  await phone.open({ as: "free", path: "/account" });
  await expect.poll(userDocument).toMatchObject({ homePortId: "westport-wa" });
  await phone.setSignal("off");
  await choose(phone, "Meters");
  await choose(phone, "°C");
  await phone.text("Home port").click();
  await phone.text("Ilwaco, WA").click();

  await reopenWithSignal(phone);
  await expect
    .poll(userDocument)
    .toMatchObject({ homePortId: "ilwaco-wa", disclaimerAcceptedAt: Date.UTC(2027, 0, 1) });

  await secondPhone.open({ fresh: true, as: phone.account });
  await secondPhone.button("I understand and accept").click();
  await secondPhone.tab("Account");
  await expect(secondPhone.text("Ilwaco, WA")).toBeVisible();
  for (const name of ["Meters", "°C", "ft, lb, gal"])
    await expect(radio(secondPhone, name)).toBeChecked();
});

test("signing out works on a hanging connection, and keeps unsynced records for that account", async ({
  phone,
}) => {
  await phone.open({ as: "free" });
  const first = phone.account;
  const catchCount = async ({ uid }) => (await userDoc(db, uid).collection("catches").get()).size;
  await phone.setSignal("hanging");
  await logCatch(phone);

  await phone.restart("/account");
  await phone.text("Sign out").click();
  await expect(phone.text(/^1 record has not synced yet/)).toBeVisible();
  await answerDialog(phone, "Sign out");
  await expect(welcome(phone)).toBeVisible();

  await reopenWithSignal(phone);
  await expect(welcome(phone)).toBeVisible();
  await phone.signIn("free");
  await answerSetup(phone, "Westport, WA");
  await phone.tab("Logbook");
  await expect(phone.text("Log your first catch from the map")).toBeVisible();

  const second = phone.account;
  await phone.signIn(first);
  await expect.poll(() => catchCount(first)).toBe(1);
  expect(await catchCount(second)).toBe(0);
});

test("the next account finds none of the last one's places", async ({ phone, page }) => {
  const spot = { lat: 43.21, lon: -125.43 };
  await phone.open({
    as: "free",
    path: `/conditions?lat=${spot.lat}&lon=${spot.lon}`,
    saved: { preferences: { homePortId: "charleston-or" } },
  });
  const position = page.getByText(/43°12/).filter({ visible: true });
  await expect(position.first()).toBeVisible();
  await phone.tab("Map");
  await openPoint(phone, spot);
  await expect(phone.button("Plan trip here")).toBeVisible();
  await phone.tab("Account");
  await phone.text("Sign out").click();
  await answerDialog(phone, "Sign out");
  await expect(welcome(phone)).toBeVisible();
  // Its settings record stays in its own folder, like its other records.
  const ownSettings = `accounts/${phone.account.uid}/pages/settings/`;
  async function storedElsewhere() {
    const stored = await page.evaluate(() => Object.entries(localStorage));
    return stored.filter(([key]) => !key.startsWith(ownSettings)).join();
  }
  await expect.poll(storedElsewhere).not.toMatch(/charleston|"south"/);

  await phone.signIn("free");
  await answerSetup(phone, "Neah Bay, WA");
  await expect(phone.button("Log catch")).toBeVisible();
  await expect(phone.button("Plan trip here")).toBeHidden();
  await expect.poll(() => phone.hook("viewport")).toBeTruthy();
  expect(boundsContain((await phone.hook<any>("viewport")).bounds, spot)).toBe(false);
  await phone.tab("Conditions");
  await expect(phone.text(/^Neah Bay/).first()).toBeVisible();
  await expect(position).toHaveCount(0);
});

test("deleting an account erases it everywhere, though a reply is lost and a write is queued", async ({
  phone,
  secondPhone,
  page,
}) => {
  await phone.open({ as: "pro" });
  await logCatch(phone);
  await secondPhone.open({ as: phone.account });
  await secondPhone.setSignal("off");
  await logCatch(secondPhone);
  expect(await tracesOn(secondPhone)).not.toEqual([]);

  await phone.tab("Account");
  await phone.text("Delete account").click();
  await phone.button("Continue without canceling").click();
  const loseReply = (route) => route.fetch().then(() => route.abort());
  for (const { path } of [deleteAccount, checkDeletion])
    await page.route(URLS.api + path, loseReply);
  // A sync refused at that moment would ask Firebase Auth, and learn of the deletion that way.
  await page.route(`${URLS.auth}/**`, (route) => route.abort());
  await phone.button("Delete my account").click();
  await answerDialog(phone, "Delete forever");
  await expect(page.getByRole("alert")).toContainText("The deletion did not finish.");

  await page.unrouteAll();
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  await expect(phone.text("Your account has been deleted")).toBeVisible();
  await expect(phone.text(/did not finish/)).toBeHidden();
  await expect(welcome(phone)).toBeVisible();
  await expect.poll(() => tracesOn(phone)).toEqual([]);
  await reopenWithSignal(secondPhone);
  await expect.poll(() => tracesOn(secondPhone)).toEqual([]);
  expect(await userDoc(db, phone.account.uid).listCollections()).toEqual([]);
});

test("a guest can pick a theme and read the disclaimer, privacy and credits", async ({ phone }) => {
  await phone.open({ path: "/account" });
  await choose(phone, "Night");
  await expect(phone.text("Guest")).toHaveCSS("color", "rgb(240, 180, 154)");

  const pages = {
    Disclaimer: /notices to mariners/,
    Privacy: /^A smaller copy of each photo/,
    Credits: /GSHHG/,
  };
  for (const [name, words] of Object.entries(pages)) {
    await phone.button(name).click();
    await expect(phone.text(words)).toBeVisible();
    await phone.button("Close").click();
  }
});
