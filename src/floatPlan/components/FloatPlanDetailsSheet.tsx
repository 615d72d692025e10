import { withAccount } from "@/access/signInGate";
import { SIGN_IN_FOR_FLOAT_PLAN, useFloatPlanDetails } from "@/floatPlan/details";
import { useAccount } from "@/services/session";
import { syncNow, useLoadState } from "@/sync";
import { OnceLoaded } from "@/sync/components/OnceLoaded";
import { EmptyState } from "@/ui/EmptyState";
import { Screen } from "@/ui/Screen";
import { FloatPlanForm } from "./FloatPlanForm";

/** Opens the form only once the stored details are read, so that a blank one cannot replace them. */
export function FloatPlanDetailsSheet() {
  const account = useAccount();
  const details = useFloatPlanDetails();
  const isLoaded = useLoadState() === "loaded";
  if (account && isLoaded) return <FloatPlanForm details={details} />;
  return (
    <Screen kind="sheet" title="Float plan details">
      {account ? (
        <OnceLoaded>{null}</OnceLoaded>
      ) : (
        <EmptyState
          icon="lifebuoy"
          title="These details are kept with your account"
          action={{ label: "Sign in", onPress: () => withAccount(SIGN_IN_FOR_FLOAT_PLAN, syncNow) }}
        />
      )}
    </Screen>
  );
}
