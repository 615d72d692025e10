export * from "./aging";
export * from "./carriedCautions";
export * from "./caution";
export * from "./forecast";
export * from "./officialCautions";
export * from "./report";
export * from "./weather";
export * from "./weatherCautions";
