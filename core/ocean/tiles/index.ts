export * from "./features";
export * from "./frame";
export * from "./mosaic";
export * from "./pack";
export * from "./pyramid";
export * from "./regionEdges";
export * from "./tile";
