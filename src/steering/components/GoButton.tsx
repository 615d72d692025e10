import { useRecentFix } from "@/map/position";
import { OUT_OF_REACH_NM } from "@/preferences/vantage";
import { goTo, type Target } from "@/steering";
import { Button } from "@/ui/Button";
import { distanceNm } from "@core/geo";
import type { ComponentProps } from "react";

type Props = { target: Target } & Pick<ComponentProps<typeof Button>, "kind" | "icon" | "style">;

/** The button that steers for a place. It is off for one on another coast than the boat. */
export function GoButton({ target, kind = "soft", ...props }: Props) {
  const fix = useRecentFix();
  return (
    <Button
      kind={kind}
      label="Go"
      aria-label={`Go to ${target.name}`}
      disabled={fix !== null && distanceNm(fix, target) > OUT_OF_REACH_NM}
      onPress={() => goTo(target)}
      {...props}
    />
  );
}
