import { useStore } from "@/services/useStore";
import type { IconName } from "@/ui/Icon";
import type { ColorRole } from "@/ui/palettes";
import { useIsShort } from "@/ui/theme";
import { useEffect } from "react";
import { proxy } from "valtio";
import { useOpenPanel } from "./panels";

/** The banners' colors. None is green, so that no banner seems to mean "safe". */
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
  /** Whether the banner always shows: it never folds, and stays while a panel is open. */
  isPinned?: boolean;
  /** Whether a pinned banner keeps all its lines, however many others there are. */
  isWhole?: boolean;
}

/** How many banners that can fold are open at most, and how many with the pinned ones counted. */
const MOST_OPEN = { onShort: 1, onTall: 2, inAll: 3 };
/** With more pinned banners than this, apart from whole ones, each shows only its first line. */
const MOST_IN_FULL = 2;

const statusState = proxy({
  /** Every banner over the chart, from all features. */
  shown: {} as Record<string, Status>,
  /** The one that is open when they are folded to icons. */
  unfolded: null as string | null,
  /** The one that the user asked to read in full when they are cut to a line. */
  inFull: null as string | null,
});

export function toggleStatus(name: string): void {
  statusState.unfolded = statusState.unfolded === name ? null : name;
}

/**
 * The banners over the chart. When they do not all fit, they fold to icons and at most one is open.
 */
export function useStatuses() {
  const { shown, unfolded } = useStore(statusState);
  const all = Object.values(shown);
  const foldable = all.filter(({ isPinned }) => !isPinned);
  const left = Math.max(0, MOST_OPEN.inAll - (all.length - foldable.length));
  const room = Math.min(left, useIsShort() ? MOST_OPEN.onShort : MOST_OPEN.onTall);
  return { all, foldable, unfolded, isCrowded: foldable.length > room };
}

const canShorten = ({ isPinned, isWhole }: Status) => Boolean(isPinned && !isWhole);

/** Whether a banner is among those cut to a line, whether it is spared, and the action that changes that. */
export function useShortening(status: Status) {
  const { shown, inFull } = useStore(statusState);
  const { name } = status;
  const count = Object.values(shown).filter(canShorten).length;
  return {
    isShortening: canShorten(status) && count > MOST_IN_FULL,
    isInFull: inFull === name,
    toggle: () => void (statusState.inFull = inFull === name ? null : name),
  };
}

/** A pinned banner takes the room of the open one, unless that is a warning too. */
function makeRoom(): void {
  const open = statusState.shown[statusState.unfolded ?? ""];
  if (open?.tone === "plain" || open?.tone === "gap") statusState.unfolded = null;
}

/** Registers a banner, and returns whether it is open. It opens when it appears or changes tone. */
export function useIsStatusOpen({ name, icon, tone, isPinned, isWhole }: Status): boolean {
  const { unfolded, isCrowded } = useStatuses();
  const isUnderPanel = useOpenPanel() !== null;
  useEffect(() => {
    statusState.shown[name] = { name, icon, tone, isPinned, isWhole };
    if (isPinned) makeRoom();
    else statusState.unfolded = name;
    return () => {
      delete statusState.shown[name];
      if (statusState.inFull === name) statusState.inFull = null;
    };
  }, [name, icon, tone, isPinned, isWhole]);
  return isPinned || (!isUnderPanel && (!isCrowded || unfolded === name));
}
