// SEAM: not built yet.
import type { AuthServices } from "@functions/auth/services";
export const devAuthServices: AuthServices = {};
