// SEAM: not built yet.
import type { BillingServices } from "./services";
export const BILLING_SECRETS: string[] = [];
export const realBillingServices: BillingServices = {};
