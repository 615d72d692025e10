import { ping } from "@core/api/ping";
import { devServices } from "@dev/functions/services";
import { TEST_PLANS } from "@dev/logins";
import { allRoutes } from "@functions/routes";
import { ACCESS } from "@tests/support/accessTable";
import { newAccount, platform, serveRoutes } from "@tests/support/stack";

jest.mock("firebase-functions/logger");

const CALLERS = ["guest", ...TEST_PLANS];
const PRIVILEGES = { tier: "pro", role: "admin", uid: "other", userId: "other", full: true };

const routes = allRoutes(platform, devServices);
const endpoints = [ping, ...routes.map(({ endpoint }) => endpoint)];
const asJson = (endpoint) => ({ ...endpoint, replyType: "json" });
const from = (address) => ({ "X-Forwarded-For": address });
const pathsOf = (list) => [...new Set(list.map(({ path }) => path))].sort();

/** `probe` reaches handlers that only note their input, to test what stands before the real ones. */
let ask, probe, angler;
const handle = jest.fn(async ({ response }) => void response.json({}));
beforeAll(async () => {
  ask = await serveRoutes(routes);
  probe = await serveRoutes(routes.map(({ endpoint }) => ({ endpoint, handle })));
  angler = await newAccount();
});
beforeEach(() => handle.mockClear());

test("every endpoint has a row", () => {
  expect(pathsOf(ACCESS.map(({ endpoint }) => endpoint))).toEqual(pathsOf(endpoints));
});

describe.each(ACCESS.map((row) => [row.endpoint.path, row.about ?? "", row]))(
  "%s %s",
  (_path, _about, { endpoint, statuses, request, bad, check, crossing }: any) => {
    let good;
    beforeAll(async () => void (good = await request(angler, ask)));

    test.each(CALLERS.map((caller, index) => [caller, statuses[index]]))(
      "answers %s with %d",
      async (caller, status) => {
        const account = caller === "guest" ? null : await newAccount(caller);
        const input = account ? await request(account, ask) : good;
        // A caller of its own, so that no run uses up another's sign-in codes.
        const reply = await ask(endpoint, input, account, from(angler.uid));
        expect(reply.status).toBe(status);
        if (status === 200) await check?.(reply.data, { ...account, plan: caller });
      },
    );

    if (crossing) {
      test("gives nothing for another user's ids", async () => {
        const [owner, other] = await Promise.all([newAccount("pro"), newAccount("pro")]);
        const input = await request(owner, ask);
        expect((await ask(endpoint, input, owner)).status).toBe(200);
        await crossing({ input, owner, asOther: (sent = input) => ask(endpoint, sent, other) });
      });
    }

    if (endpoint.access !== "service") {
      test("refuses a token that is not ours", async () => {
        expect((await probe(endpoint, good, { idToken: "made-up" })).status).toBe(401);
      });
    }

    test("lets no tier, role, uid or full through", async () => {
      for (const [field, value] of Object.entries(PRIVILEGES)) {
        const { status, data } = await probe(asJson(endpoint), { ...good, [field]: value }, angler);
        // Mail programs, providers and sellers add fields of their own, which are dropped.
        if (status === 200 && endpoint.access !== "account")
          expect(handle.mock.lastCall[0].input).not.toHaveProperty(field);
        else expect([status, data.error.field]).toEqual([400, field]);
      }
    });

    test("names a bad field, and its size limit", async () => {
      const { status, data } = await probe(asJson(endpoint), { ...good, ...bad }, angler);
      expect([status, data.error.field]).toEqual([400, Object.keys(bad)[0]]);

      const padding = "x".repeat(endpoint.maxRequestBytes);
      const oversize = await probe(asJson(endpoint), { ...good, padding }, angler);
      expect(oversize.status).toBe(413);
      expect(oversize.data.error.message).toContain(`${endpoint.maxRequestBytes} bytes`);
      expect(handle).not.toHaveBeenCalled();
    });
  },
);

const openToGuests = endpoints.filter(({ access }) => access !== "account");

test.each(openToGuests)("$path counts each guest's calls by address", async (endpoint) => {
  const left = async (address) =>
    Number((await probe(endpoint, {}, null, from(address))).headers["ratelimit-remaining"]);
  expect(await left("192.0.2.1")).toBe(endpoint.callsPerMinute - 1);
  // Whatever stands before the last address is the caller's own claim.
  expect(await left("192.0.2.9, 192.0.2.1")).toBe(endpoint.callsPerMinute - 2);
  expect(await left("192.0.2.2")).toBe(endpoint.callsPerMinute - 1);
});

test("a guest past the count is refused", async () => {
  const [endpoint] = [...openToGuests].sort((a, b) => a.callsPerMinute - b.callsPerMinute);
  const calls = Array.from({ length: endpoint.callsPerMinute + 3 }, () =>
    probe(endpoint, {}, null, from("192.0.2.3")),
  );
  expect((await Promise.all(calls)).filter(({ status }) => status === 429)).toHaveLength(3);
});
