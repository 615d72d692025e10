// SEAM: not built yet.
import type { Model } from "./model";
export const MODEL_SECRETS: string[] = [];
export const realModel: Model = {};
