// SEAM: not built yet.
import type { AuthServices } from "./services";
export const AUTH_SECRETS: string[] = [];
export const realAuthServices: AuthServices = {};
