export { findBestWater, findWhereNext, WHERE_NEXT_RANGE_NM, whereNextArea } from "./lists";
export { type Ranking, spotScope, typicalWater } from "./rating";
export type { ListedSpot, SpotList, SpotRequest } from "./search";
