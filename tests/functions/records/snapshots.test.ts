import { tidesFor } from "@functions/conditions";
import { snapshotHistory } from "@functions/records/snapshots";
import { openOceanHistory } from "@functions/tiles/ocean";
import { momentOf } from "@tests/support/memorySync";
import { oceanOf } from "@tests/support/ocean";
import { TIDES } from "@tests/support/reporting";

jest.mock("firebase-functions/logger");
jest.mock("@functions/conditions");
jest.mock("@functions/tiles/ocean");

const noData = async () => oceanOf();
const broken = () => Promise.reject(new Error("unavailable"));

test.each([
  ["an ocean with no data", false, noData, TIDES, {}],
  ["a history that cannot be read", true, broken, TIDES, {}],
  ["a station's tides that cannot be had", true, noData, null, {}],
  ["no tides far from any port", false, noData, null, { lon: -135 }],
])("%s is a failure: %s", async (_, hasFailed, ocean, tides: any, place) => {
  jest.mocked(openOceanHistory).mockImplementation(ocean);
  jest.mocked(tidesFor).mockResolvedValue(tides);
  const { lookUp } = snapshotHistory({} as any, {} as any);
  expect(await lookUp([{ ...momentOf(), ...place }])).toMatchObject([{ hasFailed }]);
});
