export * from "./arrows";
export { type FlowField, flowView, readFlowField } from "./field";
export * from "./flows";
export * from "./swarm";
