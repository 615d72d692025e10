// SEAM: not built yet.
export type BackgroundLocationService = object;
