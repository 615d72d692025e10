export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

/** Settings are functions, so that a missing one fails the call that needs it and no other. */
export interface AuthServices {
  sendMail(mail: Mail): Promise<void>;
  /** The key with which codes and addresses are hashed. */
  secret(): string;
  /** This server's public address. */
  apiUrl(): string;
  /** How a link into the app may begin, such as "blueseam://". */
  appLinkPrefixes(): string[];
}
