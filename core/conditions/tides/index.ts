export * from "./currents";
export * from "./currentStations";
export * from "./ebbs";
export * from "./level";
export * from "./table";
