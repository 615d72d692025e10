import { refreshEntitlement, useEntitlement } from "@/access/entitlement";
import { sellerName } from "@/billing/wording";
import { useNow } from "@/services/useNow";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { SPACE } from "@/ui/theme";
import { renewingSubscriptions, renewsOnWeb } from "@core/account/entitlement";
import { type ReactNode, useEffect, useState } from "react";
import { ManageButton } from "./ManageButton";

/**
 * The step before deleting an account, shown while a subscription still renews. One from the web
 * must be canceled first. One from a store can also be canceled afterward, so it may be skipped.
 */
export function CancelBeforeDeleting({ children }: { children: ReactNode }) {
  const [entitlement, now] = [useEntitlement(), useNow()];
  const [isSkipped, setIsSkipped] = useState(false);
  useEffect(() => void refreshEntitlement(), []);

  const renewing = renewingSubscriptions(entitlement, now);
  const canSkip = !renewsOnWeb(entitlement, now);
  if (renewing.length === 0 || (canSkip && isSkipped)) return children;

  const skip = (
    <Button kind="plain" label="Continue without canceling" onPress={() => setIsSkipped(true)} />
  );
  return (
    <Screen kind="sheet" title="Cancel Pro first" footer={canSkip ? skip : undefined}>
      <Text color="muted">
        Deleting your account does not stop its payments. Cancel them here, and then go on to delete
        it.
      </Text>
      {renewing.map(({ seller, plan, expiresAt }) => (
        <Card key={`${seller} ${expiresAt}`} style={{ gap: SPACE.md }}>
          <Text variant="bodyStrong">{`Billed through ${sellerName(seller)}`}</Text>
          <Text variant="small" color="muted">
            {seller === "web"
              ? "This subscription can be canceled only from your account."
              : "This subscription keeps renewing until you cancel it there."}
          </Text>
          <ManageButton seller={seller} plan={plan} label="Cancel subscription" />
        </Card>
      ))}
    </Screen>
  );
}
