import { type Port, PORTS } from "@core/chart";
import { currentStationOf } from "@core/conditions/tides";
import { nearestOf } from "@core/geo";
import { predictCurrentEvents, predictHeights } from "@functions/conditions/feeds/prediction";
import type { TideFeed } from "@functions/conditions/services";

/** Round numbers for the mixed tide of the Northwest coast, not any station's own. */
const CONSTITUENTS = [
  { name: "M2", amplitude: 0.95, phase: 235 },
  { name: "S2", amplitude: 0.26, phase: 265 },
  { name: "N2", amplitude: 0.2, phase: 210 },
  { name: "K1", amplitude: 0.43, phase: 240 },
  { name: "O1", amplitude: 0.27, phase: 225 },
  { name: "P1", amplitude: 0.13, phase: 237 },
];
/** The current that such a tide drives through a river mouth, in knots. */
const CURRENT_CONSTITUENTS = [
  { name: "M2", amplitude: 2.2, phase: 170 },
  { name: "S2", amplitude: 0.6, phase: 200 },
  { name: "N2", amplitude: 0.45, phase: 145 },
  { name: "K1", amplitude: 0.45, phase: 165 },
  { name: "O1", amplitude: 0.3, phase: 150 },
];
const MEAN_FLOW_KT = -0.3;

/**
 * Each coast's tide. `rise` and `flow` scale the Northwest's daily and twice-daily waves, in that
 * order, so the northern Gulf has one tide a day. Model-labelled.
 */
// prettier-ignore
const COASTS = Object.values({
  aleutians:   { lat: 54,   lon: -166,   meanLevelM: 0.65, rise: [0.8, 0.3],   flow: [0.8, 0.3] },
  cookInlet:   { lat: 59.8, lon: -151.5, meanLevelM: 2.9,  rise: [1.3, 2.3],   flow: [0.5, 0.5] },
  kodiak:      { lat: 57.5, lon: -152,   meanLevelM: 1.4,  rise: [0.95, 1],    flow: [0.5, 0.5] },
  valdez:      { lat: 60.3, lon: -148,   meanLevelM: 1.9,  rise: [1.1, 1.45],  flow: [0.5, 0.5] },
  panhandle:   { lat: 57,   lon: -135,   meanLevelM: 1.9,  rise: [1.1, 1.45],  flow: [0.5, 0.5] },
  northwest:   { lat: 44,   lon: -124,   meanLevelM: 1.4,  rise: [1, 1],       flow: [1, 1] },
  california:  { lat: 35.5, lon: -122,   meanLevelM: 0.9,  rise: [0.8, 0.55],  flow: [0.8, 0.55] },
  hawaii:      { lat: 21,   lon: -157,   meanLevelM: 0.28, rise: [0.37, 0.19], flow: [0.3, 0.2] },
  gulf:        { lat: 29,   lon: -88,    meanLevelM: 0.2,  rise: [0.37, 0.01], flow: [2, 0.02] },
  westFlorida: { lat: 27.5, lon: -84,    meanLevelM: 0.42, rise: [0.37, 0.25], flow: [1, 0.35] },
  eastFlorida: { lat: 26,   lon: -79.5,  meanLevelM: 0.42, rise: [0.1, 0.38],  flow: [0.3, 0.8] },
  georgia:     { lat: 31.5, lon: -80.5,  meanLevelM: 0.95, rise: [0.24, 0.88], flow: [0.3, 0.8] },
  hatteras:    { lat: 35,   lon: -75.5,  meanLevelM: 0.5,  rise: [0.2, 0.45],  flow: [0.3, 0.8] },
  newJersey:   { lat: 40.5, lon: -72.5,  meanLevelM: 0.62, rise: [0.2, 0.56],  flow: [0.3, 0.8] },
  gulfOfMaine: { lat: 43,   lon: -70,    meanLevelM: 1.5,  rise: [0.33, 1.4],  flow: [0.2, 0.45] },
});

const coastOf = (port: Port) => nearestOf(COASTS, port)!;

/** A port's waves. The tide runs north along the coast, so each port's comes a little later. */
function wavesAt({ lat }: Port, constituents: typeof CONSTITUENTS, [daily, twiceDaily]: number[]) {
  return constituents.map(({ name, amplitude, phase }) => ({
    name,
    amplitude: amplitude * (name.endsWith("1") ? daily : twiceDaily),
    phase: phase + 3 * (lat - 46),
  }));
}

export const sampleTides: Omit<TideFeed, "source"> = {
  async predict({ id, hasCurve }, span) {
    const port = PORTS.find(({ noaaStationId }) => noaaStationId === id)!;
    const { rise, meanLevelM } = coastOf(port);
    const heights = await predictHeights(wavesAt(port, CONSTITUENTS, rise), meanLevelM, span);
    return hasCurve ? heights : { ...heights, curve: null };
  },
  predictCurrents(id, span) {
    const port = PORTS.find((listed) => currentStationOf(listed)?.id === id)!;
    const { flow } = coastOf(port);
    const waves = wavesAt(port, CURRENT_CONSTITUENTS, flow);
    return predictCurrentEvents(waves, MEAN_FLOW_KT * Math.min(...flow), span);
  },
};
