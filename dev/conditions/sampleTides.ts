import { type Port, PORTS } from "@core/chart";
import { currentStationOf } from "@core/conditions/tides";
import { predictCurrentEvents, predictHeights } from "@functions/conditions/feeds/prediction";
import type { TideFeed } from "@functions/conditions/services";

const MEAN_LEVEL_M = 1.4;
/** Round numbers for the mixed tide of the Northwest coast, not any station's own. */
const CONSTITUENTS = [
  { name: "M2", amplitude: 0.95, phase: 235 },
  { name: "S2", amplitude: 0.26, phase: 265 },
  { name: "N2", amplitude: 0.2, phase: 210 },
  { name: "K1", amplitude: 0.43, phase: 240 },
  { name: "O1", amplitude: 0.27, phase: 225 },
  { name: "P1", amplitude: 0.13, phase: 237 },
];
const MEAN_FLOW_KT = -0.3;
/** The current that such a tide drives through a river mouth, in knots. */
const CURRENT_CONSTITUENTS = [
  { name: "M2", amplitude: 2.2, phase: 170 },
  { name: "S2", amplitude: 0.6, phase: 200 },
  { name: "N2", amplitude: 0.45, phase: 145 },
  { name: "K1", amplitude: 0.45, phase: 165 },
  { name: "O1", amplitude: 0.3, phase: 150 },
];

/** The tide runs north along the coast, so each port's comes a little later. */
const laggedFor = ({ lat }: Port, constituents: typeof CONSTITUENTS) =>
  constituents.map((wave) => ({ ...wave, phase: wave.phase + 3 * (lat - 46) }));

export const sampleTides: Omit<TideFeed, "source"> = {
  async predict({ id, hasCurve }, span) {
    const port = PORTS.find(({ noaaStationId }) => noaaStationId === id)!;
    const heights = await predictHeights(laggedFor(port, CONSTITUENTS), MEAN_LEVEL_M, span);
    return hasCurve ? heights : { ...heights, curve: null };
  },
  predictCurrents(id, span) {
    const port = PORTS.find((listed) => currentStationOf(listed)?.id === id)!;
    return predictCurrentEvents(laggedFor(port, CURRENT_CONSTITUENTS), MEAN_FLOW_KT, span);
  },
};
