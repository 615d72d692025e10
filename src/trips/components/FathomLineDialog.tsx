import { Chips } from "@/ui/Chips";
import { ChoiceDialog } from "@/ui/ChoiceDialog";
import { Text } from "@/ui/Text";
import { labelLineLimit, type LineLimit } from "@core/chart";
import type { FathomLine } from "@core/chart/legalSchemas";
import { useState } from "react";

const SIDES = [
  { value: "inside", label: "Inside" },
  { value: "outside", label: "Outside" },
] as const;

interface Props {
  lines: FathomLine[];
  value: LineLimit | null;
  onChoose(limit: LineLimit | null): void;
  onClose(): void;
}

/** Chooses the legal fathom line, and the side of it, to which a trip's stops keep. */
export function FathomLineDialog({ lines, value, onChoose, onClose }: Props) {
  const [side, setSide] = useState(value?.side ?? "inside");
  const choices = lines.map(({ fathoms, citation, textDate, source }) => ({
    value: fathoms,
    label: labelLineLimit({ fathoms, side }),
    detail: [citation, textDate ?? source].filter(Boolean).join(" · "),
  }));

  function chooseSide(chosen: LineLimit["side"]) {
    setSide(chosen);
    if (value) onChoose({ ...value, side: chosen });
  }

  return (
    <ChoiceDialog<number | null>
      title="Fathom line"
      choices={[{ value: null, label: labelLineLimit(null) }, ...choices]}
      value={value?.fathoms ?? null}
      onChoose={(fathoms) => onChoose(fathoms === null ? null : { fathoms, side })}
      onClose={onClose}
    >
      <Text variant="small" color="muted">
        Inside is the shallow side. Blueseam does not know which line applies today, and the
        regulation governs.
      </Text>
      <Chips label="Side of the line" choices={SIDES} value={side} onChange={chooseSide} />
    </ChoiceDialog>
  );
}
