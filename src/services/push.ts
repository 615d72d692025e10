/** The tabs that a notification can open. */
export const PUSH_PATHS = ["/", "/conditions", "/account"] as const;

export interface PushMessage {
  id: string;
  title: string;
  body: string;
  /** The tab that a tap on it opens. */
  path: (typeof PUSH_PATHS)[number];
}

export interface Reminder extends PushMessage {
  time: number;
  /** Whether it shows through an iPhone's Focus, which a boat's speed can switch to Driving. */
  isUrgent?: boolean;
  /** The title of an earlier copy, which is added on phones that may deliver the reminder late. */
  earlyTitle?: string;
  /** Whether it shows at once if its time has passed and it has not been shown. It shows only once. */
  isOwedIfPassed?: boolean;
}

/** Local notifications. The phone schedules and shows them itself, so they arrive at sea too. */
export interface PushService {
  /** Asks for permission if need be, and resolves to whether messages will show. */
  register(): Promise<boolean>;
  /** Whether messages will show. It never asks. */
  isAllowed(): Promise<boolean>;
  /** Calls back when a message arrives while the app is open, and when the user taps one. */
  onMessage(listener: (message: PushMessage, wasTapped: boolean) => void): () => void;
  /** Schedules a reminder, in place of any with the same id. */
  schedule(reminder: Reminder): Promise<void>;
  cancel(id: string): Promise<void>;
  scheduledIds(): Promise<string[]>;
}
