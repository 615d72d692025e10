export * from "./common";
export * from "./kinds";
export * from "./logged";
export * from "./places";
export * from "./report";
export * from "./snapshot";
export * from "./track";
export * from "./trip";
