export * from "./currentTrip";
export { earliestDeparture, forecastDays, nextFirstLight } from "./departures";
export * from "./handouts";
export { hasBar, usableLight } from "./harbor";
export * from "./places";
export * from "./planTrip";
export * from "./range";
export * from "./request";
export * from "./wording";
