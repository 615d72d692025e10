export { countryAt } from "./borders";
export { CLOSED_AREAS, closedAreaAt, GROUNDS } from "./grounds";
export { shorelineLicense } from "./license";
export { type Contour, crossesLand, depthContours, isAtSea, seaMask } from "./outlines";
export { nearestPort, portById, PORTS, searchPorts, suggestedPorts, timeZoneAt } from "./ports";
export { type ClosedArea, type Ground, type Port, portSchema } from "./schemas";
