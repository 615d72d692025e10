import { useIsPro } from "@/access/entitlement";
import { openWhereNext } from "@/spots/panels";
import { Button } from "@/ui/Button";
import type { ComponentProps } from "react";

/** The button that opens Where next, or the Paywall without Pro. */
export function WhereNextButton(look: Pick<ComponentProps<typeof Button>, "kind" | "style">) {
  const icon = useIsPro() ? undefined : "lock";
  return (
    <Button
      kind="soft"
      color="accent"
      label="Where next?"
      icon={icon}
      onPress={openWhereNext}
      {...look}
    />
  );
}
