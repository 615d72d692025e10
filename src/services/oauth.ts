import type { AuthRequest, AuthSessionResult } from "expo-auth-session";

export type OAuthProviderName = "apple" | "google";

export interface OAuthService {
  clientAt(provider: OAuthProviderName): { clientId: string; authorizationEndpoint: string };
  /** Shows a provider's page until it is closed or leads to the request's `redirectUri`. */
  showPage(request: AuthRequest, url: string): Promise<AuthSessionResult>;
}
