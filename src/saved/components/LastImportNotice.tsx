import { forgetImport, type ImportSubject, undoImport, useLastImport } from "@/saved/importUndo";
import { explainError } from "@/services/api";
import { Button, CloseButton } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { layout, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { SPACE } from "@/ui/theme";
import { showToast } from "@/ui/Toast";
import { useMutation } from "@tanstack/react-query";

/** Offers to undo the latest import. */
export function LastImportNotice({ subject }: { subject: ImportSubject }) {
  const last = useLastImport(subject);
  const undoing = useMutation({
    mutationFn: undoImport,
    onError: (error) => showToast(explainError(error)),
  });
  if (!last) return null;
  return (
    <Card style={{ paddingVertical: SPACE.xs, paddingRight: SPACE.xs }}>
      <Row gap="xs">
        <Text variant="small" numberOfLines={2} style={layout.fill}>
          {`Imported ${last.fileName}`}
        </Text>
        <Button
          kind="plain"
          label="Undo"
          busy={undoing.isPending}
          onPress={() => undoing.mutate(last.ids)}
        />
        <CloseButton label="Dismiss" onPress={forgetImport} />
      </Row>
    </Card>
  );
}
