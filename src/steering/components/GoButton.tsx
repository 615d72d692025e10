import { goTo, type Target } from "@/steering";
import { Button } from "@/ui/Button";
import type { ComponentProps } from "react";

type Props = { target: Target } & Pick<ComponentProps<typeof Button>, "kind" | "icon" | "style">;

/** The button that steers for a place. */
export function GoButton({ target, kind = "soft", ...props }: Props) {
  return (
    <Button
      kind={kind}
      label="Go"
      aria-label={`Go to ${target.name}`}
      onPress={() => goTo(target)}
      {...props}
    />
  );
}
