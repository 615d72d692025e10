// SEAM: not built yet.
import type { StandIn } from "@dev/stack/standIn";
export const serveModel: StandIn = async () => {};
