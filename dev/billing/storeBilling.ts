// SEAM: not built yet.
import type { StoreBilling } from "@/services/storeBilling";
export const fakeStoreBilling = {} as StoreBilling;
