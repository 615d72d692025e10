import { useAccount } from "@/services/session";
import { Chips } from "@/ui/Chips";
import { signInAs } from "@dev/device/auth";
import { TEST_PLANS, testUid } from "@dev/logins";
import { Section } from "./Section";

const LOGINS = TEST_PLANS.map((plan) => ({
  value: testUid(plan),
  label: plan[0].toUpperCase() + plan.slice(1),
}));

export function LoginSection({ onSignedIn }: { onSignedIn(): void }) {
  return (
    <Section title="Sign in as a test user">
      <Chips
        label="Test user"
        choices={LOGINS}
        value={useAccount()?.uid ?? null}
        onChange={(uid) => signInAs(uid).then(onSignedIn)}
      />
    </Section>
  );
}
