// SEAM: not built yet.
export type OAuthService = object;
