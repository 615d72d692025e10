export { countryAt } from "./borders";
export {
  describeLineLimit,
  labelLineLimit,
  type LineLimit,
  lineLimitSchema,
  lineName,
} from "./fathomLines";
export { GROUNDS } from "./grounds";
export { appliesTo, bundledLegalAreas, createLegalAreas, type LegalAreas } from "./legalAreas";
export type { Country, ProtectedArea } from "./legalSchemas";
export {
  type Contour,
  crossesLand,
  depthContours,
  isAtSea,
  drawnShoreAt,
  seaMask,
  shorelineLicense,
} from "./outlines";
export { nearestPort, portById, PORTS, searchPorts, suggestedPorts } from "./ports";
export { type Ground, type Port, portSchema } from "./schemas";
export { timeZoneAt } from "./timeZones";
export { NATIONALITIES } from "./waters";
