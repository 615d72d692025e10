export * from "./frameSets";
export * from "./sampler";
export * from "./validity";
export * from "./weekSampler";
