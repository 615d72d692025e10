import { explainImportError, pickFile } from "@/saved/importing";
import { Button } from "@/ui/Button";
import { ListCard } from "@/ui/List";
import { ListRow } from "@/ui/ListRow";
import { Notice } from "@/ui/Notice";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { MAX_FILE_MB } from "@core/exchange";
import { useMutation } from "@tanstack/react-query";
import { ImportPreview } from "./ImportPreview";

export function ImportSheet() {
  const {
    mutate,
    reset,
    data: file,
    error,
    isPending,
  } = useMutation({ mutationFn: pickFile, gcTime: 0 });
  if (file) return <ImportPreview file={file} onAnother={reset} />;

  const footer = (
    <>
      {error && (
        <Notice tone="error" lead="Nothing was imported.">
          {explainImportError(error)}
        </Notice>
      )}
      <Button
        icon="folder-open-outline"
        label="Choose a file"
        busy={isPending}
        onPress={() => mutate()}
      />
    </>
  );
  return (
    <Screen kind="sheet" title="Import" footer={footer}>
      <ListCard>
        <ListRow
          icon="radar"
          title="GPX"
          detail="From Garmin, Lowrance, Navionics and other plotters"
        />

        <ListRow icon="earth" title="KML" detail="From Google Earth" />

        <ListRow
          icon="table"
          title="CSV"
          detail="A spreadsheet with columns headed Name, Latitude, Longitude and Notes"
        />
      </ListCard>
      <Text variant="small" color="muted">
        {`Up to ${MAX_FILE_MB} MB. You see what a file holds before it is saved, and nothing is added twice.`}
      </Text>
    </Screen>
  );
}
