export { earliestDeparture, nextFirstLight } from "./departures";
export { hasBar } from "./harbor";
export * from "./planTrip";
export * from "./request";
export * from "./wording";
