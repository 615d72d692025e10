// SEAM: not built yet.
import type { Model } from "@functions/model/model";
export const scriptedModel: Model = {};
