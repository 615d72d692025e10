export const TEST_PLANS = ["free", "trial", "pro", "expired"] as const;
export type TestPlan = (typeof TEST_PLANS)[number];

/** The account that every start seeds for a plan. */
export function testUid(plan: TestPlan): string {
  return `test-${plan}`;
}

/** The Auth emulator takes plain JSON as a custom token. */
export function emulatorToken(uid: string): string {
  return JSON.stringify({ uid });
}
