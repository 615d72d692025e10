import { provideServices } from "@/services";
import { sessionState } from "@/services/storedStates";
import { memoryFiles } from "@tests/support/memoryFiles";
import { MORNING } from "@tests/support/memorySync";
import { randomUUID } from "node:crypto";

export function signInAs(uid: string | null) {
  sessionState.account = uid ? { uid, email: null } : null;
}

/** Services in memory, signed in to a new account. */
export function newPhone() {
  const phone = { now: MORNING, files: memoryFiles(), uid: randomUUID() };
  provideServices({ clock: { now: () => phone.now }, files: phone.files } as any);
  signInAs(phone.uid);
  return phone;
}
