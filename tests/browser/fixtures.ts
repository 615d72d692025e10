import { FORMAT_VERSION } from "@core/formatVersion";
import { toScreen } from "@core/viewport";
import { URLS } from "@dev/stack/place";
import { test as base, expect } from "@playwright/test";

export { expect };

/** Saved stores of a phone that has been through the first launch. */
const RETURNING = {
  onboarding: { disclaimerAcceptedAt: Date.UTC(2027, 0, 1), isWelcomed: true },
  preferences: { homePortId: "westport-wa" },
  theme: { choice: "day" },
};

const isServer = (url) => url.href.startsWith(URLS.api) || url.href.startsWith(URLS.auth);

/** One phone with the app on it. */
export class Phone {
  account = null;
  crashes = [];

  constructor(public page) {
    page.on("pageerror", (error) => this.crashes.push(error.stack));
  }

  /**
   * `as` is "guest", a plan for a new account, or an existing account. `saved` presets saved stores
   * by key, and `fresh` starts from a new install.
   */
  async open({ as = "guest", path = "/", saved = {}, fresh = false }: any = {}) {
    await this.page.addInitScript(
      ([stores, formatVersion]) => {
        if (window !== window.top || localStorage.getItem("preset")) return;
        localStorage.setItem("preset", "yes");
        for (const [key, value] of Object.entries(stores))
          localStorage.setItem(key, JSON.stringify({ formatVersion, value }));
      },
      [{ ...(fresh ? {} : RETURNING), ...saved }, FORMAT_VERSION],
    );
    await this.restart(path);
    if (as !== "guest") await this.signIn(as);
  }

  async signIn(as) {
    this.account = typeof as === "string" ? await this.standIn("/accounts", { plan: as }) : as;
    await this.hook("signInAs", this.account.uid);
  }

  async restart(path = "/") {
    await this.page.goto(path);
    await this.button("Dev panel").waitFor();
  }

  /** "on", "off" (calls fail at once) or "hanging" (they never answer). Covers Firebase Auth too. */
  async setSignal(signal) {
    await this.page.unroute(isServer);
    if (signal !== "on")
      await this.page.route(isServer, (route) => signal === "off" && route.abort());
  }

  /** Calls a function that a stand-in passed to `exposeToTests`. */
  hook(name, ...inputs) {
    return this.page.evaluate(
      ([hook, values]) => globalThis.blueseam[hook](...values),
      [name, inputs],
    );
  }

  /** Posts to the stand-in server or, with no data, reads from it. */
  async standIn(path, data?) {
    const reply = await this.page.request.fetch(URLS.standIns + path, {
      method: data ? "POST" : "GET",
      data,
      failOnStatusCode: true,
      timeout: 90_000,
    });
    return reply.json();
  }

  button(name) {
    return this.page.getByRole("button", { name, exact: true });
  }

  /** Visible text, matched whole if it is a string. */
  text(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** A panel over the chart. */
  panel(name) {
    return this.page.getByRole("region", { name, exact: true });
  }

  tab(name) {
    return this.page.getByRole("tab", { name }).click();
  }

  /** Moves the map, and resolves once it has come to rest. */
  show(bounds) {
    return this.hook("showBounds", bounds);
  }

  async tapMap(point, delay = 0) {
    const { x, y } = toScreen(await this.hook("viewport"), point);
    await this.page.mouse.click(x, y, { delay });
  }

  longPress(point) {
    return this.tapMap(point, 900);
  }
}

async function withPhone(page, run) {
  const phone = new Phone(page);
  await run(phone);
  expect(phone.crashes).toEqual([]);
}

export const test = base.extend<{ phone: Phone; secondPhone: Phone }>({
  phone: ({ page }, run) => withPhone(page, run),
  async secondPhone({ browser }, run) {
    const context = await browser.newContext();
    await withPhone(await context.newPage(), run);
    await context.close();
  },
});
