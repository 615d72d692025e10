export * from "./access";
export * from "./blend";
export * from "./sampler";
export * from "./validity";
