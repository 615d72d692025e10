import { shareInFlight } from "@core/util/inFlight";

test("calls with one key share a request until it settles, even by failing", async () => {
  let count = 0;
  const ask = shareInFlight(
    async (key: string) => {
      if (++count === 3) throw new Error("down");
      return `${key} ${count}`;
    },
    (key) => key,
  );
  expect(await Promise.all([ask("a"), ask("a"), ask("b")])).toEqual(["a 1", "a 1", "b 2"]);
  await expect(ask("a")).rejects.toThrow("down");
  expect(await ask("a")).toBe("a 4");
});
