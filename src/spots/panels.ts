import { withPro } from "@/access/proGate";
import { openPanel } from "@/map/panels";

export const WHERE_NEXT_PANEL = "Where next";

export function openWhereNext(): void {
  withPro(() => openPanel(WHERE_NEXT_PANEL));
}
