export * from "./compose";
export * from "./factSheet";
export * from "./screening";
