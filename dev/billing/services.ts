// SEAM: not built yet.
import type { BillingServices } from "@functions/billing/services";
export const devBillingServices: BillingServices = {};
