export * from "./rating";
export * from "./relief";
export * from "./surface";
export * from "./tiles";
