import { withAccount } from "@/access/signInGate";
import { type Outcome, subscriptions } from "@/billing/subscriptions";
import { explainError } from "@/services/api";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { layout, Row } from "@/ui/Row";
import type { BillingPeriod } from "@core/account/plans";
import { useIsMutating, useMutation } from "@tanstack/react-query";
import { router } from "expo-router";

const NEWS: Partial<Record<Outcome, { lead: string; children: string }>> = {
  pending: {
    lead: "Waiting for payment.",
    children: "Pro starts as soon as the store has taken it.",
  },
  none: {
    lead: "Nothing to restore.",
    children: "Check that this phone is signed in to the store account that bought Pro.",
  },
};

const mutationKey = ["purchase"];

/** Whether a purchase or a restore that these buttons began is still running. */
export function useIsPurchasing(): boolean {
  return useIsMutating({ mutationKey }) > 0;
}

/** The purchase or restore that the Paywall's buttons share, so that only its last outcome shows. */
export function usePurchase() {
  return useMutation({
    mutationKey,
    mutationFn: (wish: BillingPeriod | "restore") =>
      wish === "restore" ? subscriptions.restore() : subscriptions.purchase(wish),
  });
}

interface Props {
  plan: BillingPeriod;
  purchase: ReturnType<typeof usePurchase>;
}

const subscribe = (action: () => void) => withAccount("Sign in to subscribe.", action);

/** The main button, under the outcome of the last purchase or restore. */
export function SubscribeButton({ plan, purchase, isOnSale }: Props & { isOnSale: boolean }) {
  const { mutate, variables, data, error } = purchase;
  // The Paywall may have been closed and opened again since.
  const isPending = useIsPurchasing();
  const news = data && NEWS[data];
  return (
    <>
      {error && <Notice tone="error">{explainError(error)}</Notice>}
      {news && <Notice tone="info" {...news} />}
      <Button
        label="Subscribe in app"
        busy={isPending && variables !== "restore"}
        disabled={isPending || !isOnSale}
        onPress={() => subscribe(() => mutate(plan))}
      />
    </>
  );
}

export function OtherPurchaseButtons({ plan, purchase: { mutate, variables } }: Props) {
  const isPending = useIsPurchasing();
  return (
    <Row wrap>
      <Button
        kind="soft"
        label="Subscribe on web"
        disabled={isPending}
        style={layout.grow}
        onPress={() => subscribe(() => router.navigate(`/checkout?errand=${plan}`))}
      />
      <Button
        kind="soft"
        label="Restore"
        busy={isPending && variables === "restore"}
        disabled={isPending}
        style={layout.grow}
        onPress={() => withAccount("Sign in to restore Pro.", () => mutate("restore"))}
      />
    </Row>
  );
}
