// SEAM: not built yet.
import type { StandIn } from "@dev/stack/standIn";
export const serveBilling: StandIn = async () => {};
