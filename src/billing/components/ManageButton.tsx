import { askStore } from "@/billing/store";
import { subscriptions } from "@/billing/subscriptions";
import { sellerName } from "@/billing/wording";
import { getServices } from "@/services";
import { explainError } from "@/services/api";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import type { Entitlement } from "@core/account/entitlement";
import type { BillingPeriod } from "@core/account/plans";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";

interface Props extends Pick<Entitlement, "seller" | "plan"> {
  label: string;
}

/** Opens the store or the website where a plan was bought, since only there can it be changed. */
export function ManageButton({ seller, plan, label }: Props) {
  const { mutate, isPending, error } = useMutation({
    mutationFn: (managed: BillingPeriod) =>
      askStore((store) => store.manage(managed)).then(subscriptions.getEntitlement),
  });
  const storePlan = seller === getServices().storeBilling.store ? plan : null;
  if (seller !== "web" && !storePlan) {
    return <Notice tone="info">{`To change or cancel it, open ${sellerName(seller)}.`}</Notice>;
  }
  return (
    <>
      {error && <Notice tone="error">{explainError(error)}</Notice>}
      <Button
        kind="soft"
        label={label}
        busy={isPending}
        onPress={() => (storePlan ? mutate(storePlan) : router.navigate("/checkout?errand=manage"))}
      />
    </>
  );
}
