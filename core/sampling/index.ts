export * from "./access";
export * from "./blend";
export * from "./editions";
export * from "./sampler";
export * from "./validity";
