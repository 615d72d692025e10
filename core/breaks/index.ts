export * from "./detect";
export * from "./distance";
export * from "./lines";
