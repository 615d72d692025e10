export { countryAt } from "./borders";
export { CLOSED_AREAS, closedAreaAt, GROUNDS } from "./grounds";
export {
  type Contour,
  crossesLand,
  depthContours,
  isAtSea,
  seaMask,
  shorelineLicense,
} from "./outlines";
export { nearestPort, portById, PORTS, searchPorts, suggestedPorts, timeZoneAt } from "./ports";
export { type ClosedArea, type Ground, type Port, portSchema } from "./schemas";
