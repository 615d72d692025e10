import { Button } from "@/ui/Button";
import { closeSheet, Screen } from "@/ui/Screen";
import { PlanCard } from "./PlanCard";
import { ProFeatures } from "./ProFeatures";

/** Takes the Paywall's place once the account has Pro. */
export function Subscribed() {
  return (
    <Screen kind="sheet" title="You have Pro" footer={<Button label="Done" onPress={closeSheet} />}>
      <ProFeatures />
      <PlanCard />
    </Screen>
  );
}
