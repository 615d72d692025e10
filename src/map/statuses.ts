import { useStore } from "@/services/useStore";
import type { IconName } from "@/ui/Icon";
import type { ColorRole } from "@/ui/palettes";
import { useIsShort } from "@/ui/theme";
import { useEffect } from "react";
import { proxy } from "valtio";
import { useOpenPanel } from "./panels";

/** None is green, since nothing is colored to mean safe. */
export const STATUS_TONES = {
  plain: { ink: "text", fill: "surface" },
  gap: { ink: "text", fill: "gap" },
  caution: { ink: "caution", fill: "cautionSoft" },
  danger: { ink: "danger", fill: "dangerSoft" },
} satisfies Record<string, { ink: ColorRole; fill: ColorRole }>;

export interface Status {
  name: string;
  icon: IconName;
  tone: keyof typeof STATUS_TONES;
  /** Never folds away, and stays while a panel is open. */
  isPinned?: boolean;
}

// Features know nothing of each other's banners, so each one reports here.
const statusState = proxy<{ shown: Record<string, Status>; unfolded: string | null }>({
  shown: {},
  unfolded: null,
});

export function toggleStatus(name: string): void {
  statusState.unfolded = statusState.unfolded === name ? null : name;
}

/** With more banners than the chart has room for, they fold to icons and one at most is open. */
export function useStatuses() {
  const { shown, unfolded } = useStore(statusState);
  const all = Object.values(shown);
  const foldable = all.filter(({ isPinned }) => !isPinned);
  return { all, foldable, unfolded, isCrowded: foldable.length > (useIsShort() ? 1 : 2) };
}

/** A banner opens when it appears or changes tone. */
export function useIsStatusOpen({ name, icon, tone, isPinned }: Status): boolean {
  const { unfolded, isCrowded } = useStatuses();
  const isUnderPanel = useOpenPanel() !== null;
  useEffect(() => {
    statusState.shown[name] = { name, icon, tone, isPinned };
    if (!isPinned) statusState.unfolded = name;
    return () => void delete statusState.shown[name];
  }, [name, icon, tone, isPinned]);
  return isPinned || (!isUnderPanel && (!isCrowded || unfolded === name));
}
