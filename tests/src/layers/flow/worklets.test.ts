import { encodeDrift } from "@core/render/flow/drift";
import { FLOW_IDS, FLOWS } from "@core/render/flow/flows";
import { advanceSwarm, createSwarm } from "@core/render/flow/swarm";
import { packWorklets, unpackWorklets } from "../../../../bench/flow/uiRuntime";

// The browser has one runtime, so only this shows a step that leans on what a phone's UI thread lacks.

const drifts = new Uint16Array(40 * 80).map((_, cell) => encodeDrift(cell / 10, (cell % 40) / 40));
const FIELD = { width: 200, height: 400, cols: 40, rows: 80, drifts };

function play(worklets, flow) {
  const swarm = worklets.createSwarm(flow, 30, FIELD.width, FIELD.height);
  return Array.from({ length: flow.lifeSteps }, () => worklets.advanceSwarm(swarm, FIELD));
}

afterEach(() => jest.restoreAllMocks());

test.each(FLOW_IDS)("%s draws the same from nothing but what is sent to the UI runtime", (id) => {
  jest.spyOn(Math, "random").mockReturnValue(0.5);
  const worklets = { createSwarm, advanceSwarm };
  const steps = play(unpackWorklets(packWorklets(worklets)), FLOWS[id]);
  expect(steps).toEqual(play(worklets, FLOWS[id]));
  // Android's path parser throws at anything else, such as NaN.
  for (const path of steps.at(-1)) expect(path).toMatch(/^M[Mmlq\d. -]+$/);
});

test("a function that is not a worklet cannot be sent", () => {
  expect(() => packWorklets({ encodeDrift })).toThrow("encodeDrift is not a worklet");
});
