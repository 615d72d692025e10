export interface PushMessage {
  id: string;
  title: string;
  body: string;
  /** The tab that a tap on it opens. */
  path: string;
}

export interface Reminder extends PushMessage {
  time: number;
  /** Shows through an iPhone's Focus, which a boat's speed can switch to Driving. */
  isUrgent?: boolean;
  /** For one that must not be late: where the phone may delay it, a copy with this title comes earlier. */
  earlyTitle?: string;
}

/** Notifications with no vendor: the phone schedules and shows them itself, so they arrive at sea too. */
export interface PushService {
  /** Asks for permission if need be, and resolves to whether messages will show. */
  register(): Promise<boolean>;
  /** Whether messages will show. It never asks. */
  isAllowed(): Promise<boolean>;
  /** Calls back when a message arrives while the app is open, and when the user taps one. */
  onMessage(listener: (message: PushMessage, wasTapped: boolean) => void): () => void;
  /** Replaces any reminder with the same id. */
  schedule(reminder: Reminder): Promise<void>;
  cancel(id: string): Promise<void>;
  scheduledIds(): Promise<string[]>;
}
