import { portById } from "@core/chart";
import { boundsContain, travel } from "@core/geo";
import { linesIn, fastestLegKt, wentOutAndReturned } from "@core/tracks";

const viewOf = (south, west, size) => ({
  bounds: { south, west, north: south + size, east: west + size },
  width: 390,
  height: 570,
});
const WIDE = viewOf(46, -125.5, 1);

describe("drawing", () => {
  const north = Array.from({ length: 10_000 }, (_, n) => ({ lat: 46 + n / 10_000, lon: -125 }));

  test("simplifies a line, and never joins across a break", () => {
    const lines = linesIn(
      north.map((point, n) => (n === 6000 ? { ...point, startsSegment: true as const } : point)),
      WIDE,
    );
    expect(lines.map((line) => [line[0], line.at(-1)])).toEqual([
      [north[0], north[5999]],
      [north[6000], north[9999]],
    ]);
    expect(lines.flat().length).toBeLessThan(50);
  });

  test("leaves out what is far from the view, and follows a growing track", () => {
    const [line] = linesIn(north, viewOf(46.5, -125.01, 0.02));
    expect(line.every((point) => boundsContain(viewOf(46.4, -125.1, 0.2).bounds, point))).toBe(
      true,
    );
    expect(linesIn(north, viewOf(40, -125, 1))).toEqual([]);
    for (const length of [300, 301])
      expect(linesIn(north.slice(0, length), WIDE)[0].at(-1)).toEqual(north[length - 1]);
  });

  test("stays within its limits for a day of trolling in circles", () => {
    const circles = north.map((_, n) => ({
      ...travel({ lat: 46.5, lon: -125 }, n * 7, 5 + (n % 11)),
      startsSegment: n % 200 === 0 ? (true as const) : undefined,
    }));
    const lines = linesIn(circles, WIDE);
    expect(lines).toHaveLength(30);
    expect(lines.flat().length).toBeLessThanOrEqual(1500);
  });
});

test("a track without times has no speed", () => {
  expect(fastestLegKt([46, 47].map((lat) => ({ lat, lon: -125, t: null })))).toBeNull();
  expect(fastestLegKt([])).toBeNull();
});

describe("a track completes its trip", () => {
  const port = portById("westport-wa");
  const [grounds, jetty, inland] = [
    travel(port.entrance, 270, 20),
    travel(port.entrance, 270, 1),
    travel(port, 100, 40),
  ];
  test.each([
    [true, "out and back to the dock", [port, grounds, port]],
    [true, "started late and stopped at the bar", [grounds, port.entrance]],
    [false, "stopped on the grounds", [port, grounds]],
    [false, "turned back at the bar", [port, jetty, port]],
    [false, "towed to the ramp", [inland, port]],
    [false, "with no fix", []],
  ])("%s: %s", (isOver, _, points) => expect(wentOutAndReturned(points, port)).toBe(isOver));
});
