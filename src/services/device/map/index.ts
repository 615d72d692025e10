// SEAM: not built yet.
import type { MapPrimitives } from "@/services/map";
export const googleMap = {} as MapPrimitives;
