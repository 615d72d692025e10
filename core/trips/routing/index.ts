export { flatDistanceNm, offsetBy, pointsAlong } from "./plane";
export { createRouter, type Passage, type Router } from "./router";
export { createWayFinder, type Way } from "./wayFinder";
