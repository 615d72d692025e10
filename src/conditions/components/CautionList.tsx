import { Notice } from "@/ui/Notice";
import type { Caution } from "@core/conditions";

export function CautionList({ cautions }: { cautions: readonly Caution[] }) {
  return cautions.map(({ level, lead, text }) => (
    <Notice key={lead + text} tone={level === "warning" ? "error" : "caution"} lead={lead}>
      {text}
    </Notice>
  ));
}
