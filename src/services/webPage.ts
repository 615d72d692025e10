// SEAM: not built yet.
export type WebPageProps = object;
