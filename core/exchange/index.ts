export * from "./marks";
export * from "./writeGpx";
