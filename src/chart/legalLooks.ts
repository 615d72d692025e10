import type { ColorRole } from "@/ui/palettes";
import { lineName, NATIONALITIES } from "@core/chart";
import type { LegalSubject } from "@core/chart/legalView";

/** What a legal feature is called on the chart, and its color there. */
export function lookOf({ kind, feature }: LegalSubject): { text: string; color: ColorRole } {
  switch (kind) {
    case "area":
      return feature.status === "closed"
        ? { text: "Closed area", color: "danger" }
        : { text: "Restricted area", color: "caution" };
    case "line":
      return { text: lineName(feature.fathoms), color: "legalLine" };
    case "border":
      return { text: `${NATIONALITIES[feature.neighbor]} border`, color: "text" };
    case "reef":
      return { text: "Rocky reef", color: "reef" };
  }
}
