// SEAM: not built yet.
export type AuthServices = object;
