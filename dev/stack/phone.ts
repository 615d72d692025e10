import type { Endpoint } from "@core/api/endpoint";
import type { Bounds, LatLon } from "@core/geo";
import { toScreen, type Viewport } from "@core/geo/viewport";
import { FORMAT_VERSION } from "@core/records/formatVersion";
import type { TestPlan } from "@dev/logins";
import type { Page, Route } from "@playwright/test";
import { URLS } from "./place";
import type { TestAccount } from "./testAccounts";

/** The stored stores of a phone that has been through the first launch. */
const RETURNING = {
  onboarding: { disclaimerAcceptedAt: Date.UTC(2027, 0, 1), isWelcomed: true },
  preferences: { homePortId: "westport-wa" },
  theme: { choice: "day" },
};

interface Opening {
  /** A plan makes a new account. */
  as?: "guest" | TestPlan | TestAccount;
  path?: string;
  /** Presets stored stores by key. */
  saved?: Record<string, unknown>;
  /** Starts from a new install. */
  fresh?: boolean;
}

const isServer = ({ href }: URL) =>
  [URLS.api, URLS.tiles, URLS.auth].some((url) => href.startsWith(url));

/** One phone with the app on it, for the browser tests and the benchmarks. */
export class Phone {
  account: TestAccount | null = null;
  readonly crashes: string[] = [];

  constructor(readonly page: Page) {
    page.on("pageerror", (error) => this.crashes.push(error.stack ?? error.message));
  }

  async open({ as = "guest", path = "/", saved = {}, fresh = false }: Opening = {}) {
    await this.page.addInitScript(
      ({ stores, formatVersion }) => {
        if (window !== window.top || localStorage.getItem("preset")) return;
        localStorage.setItem("preset", "yes");
        for (const [key, value] of Object.entries(stores))
          localStorage.setItem(key, JSON.stringify({ formatVersion, value }));
      },
      { stores: { ...(fresh ? {} : RETURNING), ...saved }, formatVersion: FORMAT_VERSION },
    );
    await this.restart(path);
    if (as !== "guest") await this.signIn(as);
  }

  async signIn(as: TestPlan | TestAccount) {
    this.account =
      typeof as === "string" ? await this.standIn<TestAccount>("/accounts", { plan: as }) : as;
    await this.hook("signInAs", this.account.uid);
  }

  async restart(path = "/") {
    await this.page.goto(path);
    await this.button("Dev panel").waitFor();
  }

  /** When it is off, calls fail at once; hanging, they never answer. Covers Firebase Auth too. */
  async setSignal(signal: "on" | "off" | "hanging") {
    await this.page.unroute(isServer);
    if (signal !== "on")
      await this.page.route(isServer, (route) => signal === "off" && route.abort());
  }

  /** Makes one endpoint hang, or answer with an error status. Resolves to the function that mends it. */
  async breakEndpoint({ path }: Endpoint, fault: "hanging" | number) {
    const isEndpoint = (url: URL) => isServer(url) && url.pathname.endsWith(path);
    const waiting: Route[] = [];
    const headers = { "Access-Control-Allow-Origin": "*" };
    await this.page.route(isEndpoint, (route) =>
      fault === "hanging" ? waiting.push(route) : route.fulfill({ status: fault, headers }),
    );
    return async () => {
      // The page may have gone, and its requests with it.
      await Promise.allSettled(waiting.map((route) => route.continue()));
      await this.page.unroute(isEndpoint);
    };
  }

  /** Calls a function that a stand-in passed to `exposeToTests`. */
  hook<Result>(name: string, ...inputs: unknown[]): Promise<Result> {
    return this.page.evaluate(
      (call) => Reflect.get(globalThis, "blueseam")[call.name](...call.inputs),
      { name, inputs },
    );
  }

  /** Posts to the stand-in server or, with no data, reads from it. */
  async standIn<Reply>(path: string, data?: object): Promise<Reply> {
    const reply = await this.page.request.fetch(URLS.standIns + path, {
      method: data ? "POST" : "GET",
      data,
      failOnStatusCode: true,
      timeout: 90_000,
    });
    return reply.json();
  }

  button(name: string | RegExp) {
    return this.page.getByRole("button", { name, exact: true });
  }

  /** Visible text, matched whole if it is a string. */
  text(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  /** A panel over the chart. */
  panel(name: string | RegExp) {
    return this.page.getByRole("region", { name, exact: true });
  }

  tab(name: string) {
    return this.page.getByRole("tab", { name }).click();
  }

  /** Moves the map, and resolves once it has come to rest. */
  show(bounds: Bounds) {
    return this.hook("showBounds", bounds);
  }

  async tapMap(point: LatLon, delay = 0) {
    const { x, y } = toScreen(await this.hook<Viewport>("viewport"), point);
    await this.page.mouse.click(x, y, { delay });
  }

  longPress(point: LatLon) {
    return this.tapMap(point, 900);
  }
}
