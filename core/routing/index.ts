export { flatDistanceNm, offsetBy } from "./plane";
export { createRouter, type Passage, type Router } from "./router";
