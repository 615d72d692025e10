// SEAM: not built yet.
export type ConditionsServices = object;
