// SEAM: not built yet.
export type StoreBilling = object;
