import { bundledLegalAreas, PORTS } from "@core/chart";
import { approachesTo, forecastNear, officialCautions } from "@core/conditions";
import { currentStationOf, ebbBasis } from "@core/conditions/tides";
import { boundsAround } from "@core/geo";
import { regionAt, REGIONS } from "@core/geo/regions";
import { defaultSpeciesId, resolveSpecies } from "@core/species";
import { DAY_MS } from "@core/time";
import { openRequest } from "@core/trips/planner";
import { loadWater, scoreSite, waterValueAt } from "@core/trips/planner/surroundings";
import { sampleConditions } from "@dev/conditions/sample";
import { sampleFeeds } from "@dev/ocean/sample";
import { marineReportAlong } from "@functions/conditions";
import { neapsTides } from "@functions/conditions/feeds/harmonics";
import { packProduct } from "@functions/ingest/products";
import { describeNoPlan } from "@functions/trips/replies";
import { NOW, oceanOf } from "@tests/support/ocean";
import { BOAT, expectSoundPlan, planOn } from "@tests/support/planning";

const FEEDS = ["sst", "sstAnalysis", "chlorophyll", "wind", "waves", "oceanModel", "depth"];
const TOMORROW = { start: NOW, end: NOW + 2 * DAY_MS };
const clock = { now: () => NOW };
const services = sampleConditions(clock, () => "quiet");
const emptyDoc = { get: async () => ({ data: () => undefined }), set: async () => {} };
const uncached: any = { clock, db: { collection: () => ({ doc: () => emptyDoc }) } };

let ocean;
beforeAll(async () => {
  const packed = [];
  console.time("o");
  for (const feed of sampleFeeds(NOW).filter(({ id }) => FEEDS.includes(id))) {
    for (const region of REGIONS) {
      let newest;
      for await (const product of feed.read({ region, now: NOW, stored: [] })) newest = product;
      const to = { regionId: region.id, held: oceanOf(), now: NOW };
      if (newest) packed.push(...(await packProduct(newest, to)));
    }
  }
  ocean = oceanOf(...packed);
  console.timeEnd("o");
}, 200000);

async function tidesOf(port) {
  const span = { start: NOW - 2 * DAY_MS, end: NOW + 4 * DAY_MS };
  const station = currentStationOf(port);
  const { source } = neapsTides;
  const events = station && (await neapsTides.predictCurrents(station.id, span));
  return {
    ...(await neapsTides.predict(port, span)),
    source,
    fetchedAt: NOW,
    ...(station && { currents: { source, stationName: station.name, events } }),
  };
}

test("explore", async () => {
  const { describeTurn, formatTripTime } = require("@core/trips/planner");
  const { usualGrounds, readWeek } = require("@core/trips/week");
  const { describePlan } = require("@functions/trips/replies");
  const out = [],
    long = [];
  for (const port of PORTS) {
    const t0 = Date.now();
    const region = regionAt(port.entrance);
    const species = resolveSpecies(defaultSpeciesId(region), { region });
    const points = approachesTo(port);
    const f = await forecastNear(ocean, points, NOW, { span: { start: NOW, end: NOW + 36e5 } });
    const lacks = [];
    for (const surface of ["sst", "sstAnalysis"] as const) {
      const water = await loadWater(ocean, {
        targets: [species],
        surface,
        area: boundsAround(points),
        now: NOW,
      });
      const sites = points.map((point) => ({ water, species, point, time: NOW }));
      if (!sites.some((s) => waterValueAt(s, surface) !== null)) lacks.push(surface);
      if (!sites.some((s) => scoreSite(s, "none").score !== null)) lacks.push("score-" + surface);
    }
    if (f?.hours[0].windSpeed == null) lacks.push("wind");
    if (f?.hours[0].waveHeight == null) lacks.push("waves");
    const tides = await tidesOf(port);
    const plan = await planOn(ocean, port.id, [species.id], {
      now: NOW,
      tides,
      boat: BOAT,
      marineReportAlong: (route) => marineReportAlong(uncached, services, port, route),
    });
    const g = usualGrounds(port);
    const week = await readWeek(ocean, { port, grounds: g, boat: BOAT, tides, now: NOW });
    const req = openRequest(port.id, [species.id]);
    let bad = "";
    if (!plan.cause)
      try {
        expectSoundPlan(plan);
      } catch (e) {
        bad = "UNSOUND " + e.message.slice(0, 200);
      }
    out.push(
      [
        port.id,
        Date.now() - t0,
        lacks.join(),
        week ? `${g.name} ${week.runNm.toFixed(0)}` : "NOWEEK",
        "|",
        plan.cause
          ? describeNoPlan(plan, req, bundledLegalAreas()).text
          : `${species.id} ${plan.runOut.distanceNm.toFixed(0)}nm ${(plan.fishingMs / 36e5).toFixed(1)}h ${plan.turnForHome.limit} ${plan.cautions
              .map((c) => c.lead)
              .filter((l) => /unavail|cover|waters\.$/.test(l) && !/closures/.test(l))
              .join(" ")}`,
        bad,
      ].join(" "),
    );
    if (/san-diego|venice|hatteras|kona|sitka|cabo|ensenada/.test(port.id) && !plan.cause)
      long.push(
        "\n" + port.id,
        describePlan(plan, req, bundledLegalAreas()),
        `leave ${formatTripTime(plan, plan.departure)} bar ${formatTripTime(plan, plan.runOut.crossing.time)} first ${formatTripTime(plan, plan.runOut.end)} dock ${formatTripTime(plan, plan.runHome.end)} fuel ${plan.fuelL}`,
        JSON.stringify(describeTurn(plan)),
        ...plan.stops.map(
          (s) => `${s.lat.toFixed(2)},${s.lon.toFixed(2)} ${s.label} ${s.score} ${s.reason}`,
        ),
        ...plan.cautions.map((c) => `! ${c.lead} ${c.text}`),
      );
  }
  require("fs").writeFileSync("/tmp/hb/out.txt", out.join("\n") + long.join("\n"));
}, 600000);
