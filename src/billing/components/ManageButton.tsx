import { askStore } from "@/billing/store";
import { subscriptions } from "@/billing/subscriptions";
import { SELLER_NAMES } from "@/billing/wording";
import { getServices } from "@/services";
import { explainError } from "@/services/api";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import type { Entitlement } from "@core/entitlement";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";

/** A plan is changed or canceled where it was bought. */
export function ManageButton({ seller, plan }: Pick<Entitlement, "seller" | "plan">) {
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => askStore((store) => store.manage(plan)).then(subscriptions.getEntitlement),
  });
  if (seller !== "web" && seller !== getServices().storeBilling.store) {
    return <Notice tone="info">{`To change or cancel it, open ${SELLER_NAMES[seller]}.`}</Notice>;
  }
  return (
    <>
      {error && <Notice tone="error">{explainError(error)}</Notice>}
      <Button
        kind="soft"
        label="Manage subscription"
        busy={isPending}
        onPress={() => (seller === "web" ? router.navigate("/checkout?errand=manage") : mutate())}
      />
    </>
  );
}
