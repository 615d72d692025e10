export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

/** Apple's side of Sign in with Apple. Both calls reject if Apple refuses or does not answer. */
export interface AppleSignIn {
  /** Trades an authorization code, which works once and for five minutes, for a lasting token. */
  redeemCode(code: string): Promise<{ appleUserId: string; refreshToken: string }>;
  revoke(refreshToken: string): Promise<void>;
}

/**
 * What sign-in needs from outside. Settings are functions, so that a missing one fails only the
 * call that needs it.
 */
export interface AuthServices {
  sendMail(mail: Mail): Promise<void>;
  appleSignIn(): Promise<AppleSignIn>;
  /** The key with which codes and addresses are hashed. */
  secret(): string;
  /** This server's public address. */
  apiUrl(): string;
  /** How a link into the app may begin, such as "blueseam://". */
  appLinkPrefixes(): string[];
}
