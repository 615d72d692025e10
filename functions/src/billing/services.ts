// SEAM: not built yet.
export type BillingServices = object;
