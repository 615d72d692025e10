import { checkPurchases } from "@/billing/subscriptions";
import { explainError } from "@/services/api";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { useMutation } from "@tanstack/react-query";
import { PlanCard } from "./PlanCard";
import { ProFeatures } from "./ProFeatures";

/** Takes the Paywall's place while a purchase has not unlocked Pro yet, so that nobody pays twice. */
export function AwaitingPro() {
  const { mutate, isPending, isSuccess, error } = useMutation({ mutationFn: checkPurchases });
  return (
    <Screen
      kind="sheet"
      title="Blueseam Pro"
      footer={
        <>
          {error && <Notice tone="error">{explainError(error)}</Notice>}
          {isSuccess && <Notice tone="info">No change yet. Pro will start by itself.</Notice>}
          <Button label="Check again" busy={isPending} onPress={() => mutate()} />
        </>
      }
    >
      <PlanCard />
      <ProFeatures />
    </Screen>
  );
}
