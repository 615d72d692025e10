import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";
import type { Marks } from "@core/exchange";
import { counted } from "@core/format/units";
import { MAX_NOTE_LENGTH } from "@core/records";
import type { ImportPlan } from "@core/saved";
import { useState } from "react";

const LINES = { first: 5, more: 100 };

/** What an import leaves out or cannot keep whole. */
export function ImportNotes({
  skippedRows = [],
  plan,
}: Pick<Marks, "skippedRows"> & { plan: ImportPlan }) {
  return (
    <>
      <LinesCard
        title={`${counted(skippedRows.length, "row")} skipped`}
        reason="A row needs a position to become a waypoint."
        lines={skippedRows.map(({ number, text }) => `Row ${number}: ${text}`)}
      />
      <LinesCard
        title="Unreadable characters"
        reason={
          "Each \uFFFD stands for a character that was not saved as UTF-8. To keep them, save the original as UTF-8, which Excel calls “CSV UTF-8”."
        }
        lines={plan.garbledTexts}
      />
      {plan.shortenedNoteCount > 0 && (
        <Notice tone="caution">
          {`${counted(plan.shortenedNoteCount, "note")} cut to ${counted(MAX_NOTE_LENGTH, "character")}.`}
        </Notice>
      )}
    </>
  );
}

/** A list of what a file could not give, which shows nothing when it is empty. */
export function LinesCard({
  title,
  reason,
  lines,
}: {
  title: string;
  reason: string;
  lines: string[];
}) {
  const [shown, setShown] = useState(LINES.first);
  if (lines.length === 0) return null;
  return (
    <Card title={title}>
      <Text variant="small" color="muted">
        {reason}
      </Text>
      {lines.slice(0, shown).map((line, index) => (
        <Text key={index} variant="smallStrong" numberOfLines={3}>
          {line}
        </Text>
      ))}
      {lines.length > shown && (
        <Button kind="plain" label="Show more" onPress={() => setShown(shown + LINES.more)} />
      )}
    </Card>
  );
}
