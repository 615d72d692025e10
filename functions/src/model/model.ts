// SEAM: not built yet.
export type Model = object;
