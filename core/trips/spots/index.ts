export * from "./lists";
export { type Ranking, spotScope, typicalWater } from "./rating";
export type { ListedSpot, FoundSpots, SpotRequest } from "./search";
export * from "./wording";
