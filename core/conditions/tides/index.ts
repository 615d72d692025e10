export * from "./level";
export * from "./table";
