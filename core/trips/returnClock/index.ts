export * from "./areaForecast";
export * from "./clock";
export * from "./crossing";
export * from "./ebbChoice";
export * from "./harbors";
export * from "./turnTime";
export * from "./voyage";
export * from "./wording";
