export * from "./fishWords";
export * from "./myWater";
export * from "./preference";
export * from "./regional";
export * from "./schema";
export { type FittedBand, SPECIES } from "./table";
