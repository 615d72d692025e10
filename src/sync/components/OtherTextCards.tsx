import { explainError } from "@/services/api";
import { type Stored, updateRecord } from "@/sync";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { confirm } from "@/ui/Confirm";
import { Text } from "@/ui/Text";
import { showToast } from "@/ui/Toast";
import type { CreatableKind } from "@core/sync";

interface Props {
  kind: CreatableKind;
  record: Pick<Stored<CreatableKind>, "id" | "otherTexts">;
}

/** Shows each text that two devices' edits left no room for in its field, until the user discards it. */
export function OtherTextCards({ kind, record }: Props) {
  const { id, otherTexts = [] } = record;

  async function discardText(text: string) {
    const isSure = await confirm({
      title: "Discard this text?",
      message: "It will be removed from all your phones. Copy anything you want to keep first.",
      confirmLabel: "Discard text",
      destructive: true,
    });
    if (!isSure) return;
    const patch = { otherTexts: otherTexts.filter((other) => other !== text) };
    await updateRecord(kind, id, patch, record).catch((error) => showToast(explainError(error)));
  }

  return otherTexts.map((text) => (
    <Card key={text} title="Edited on two phones">
      <Text variant="small" color="muted">
        There was no room for both texts, so the earlier one is kept here.
      </Text>
      <Text selectable>{text}</Text>
      <Button kind="soft" label="Discard" onPress={() => void discardText(text)} />
    </Card>
  ));
}
