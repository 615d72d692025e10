import { withAccount } from "@/access/signInGate";
import { useImportFile } from "@/saved/hooks/useFileReading";
import { useAccount } from "@/services/session";
import { EmptyState } from "@/ui/EmptyState";
import { ListCard } from "@/ui/List";
import { ListRow } from "@/ui/ListRow";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { MAX_FILE_MB } from "@core/exchange";
import { router } from "expo-router";
import { ChooseFileSheet } from "./ChooseFileSheet";
import { ImportPreview } from "./ImportPreview";

export function ImportSheet() {
  const { file, clear, ...choosing } = useImportFile();
  const account = useAccount();
  if (file && account) return <ImportPreview file={file} onAnother={clear} />;
  if (file) {
    const signIn = () => withAccount("Sign in to import your marks.", () => {});
    return (
      <Screen kind="sheet" title="Import">
        <EmptyState
          icon="tray-arrow-down"
          title={file.name}
          message="Sign in to see what this file holds and to keep its marks."
          action={{ label: "Sign in", onPress: signIn }}
        />
      </Screen>
    );
  }

  return (
    <ChooseFileSheet title="Import" {...choosing}>
      <ListCard>
        <ListRow
          icon="radar"
          title="GPX"
          detail="From Garmin, Lowrance, Navionics and other plotters"
        />

        <ListRow icon="earth" title="KML or KMZ" detail="From Google Earth or My Maps" />

        <ListRow icon="table" title="CSV" detail="A spreadsheet with a row for each mark" />
      </ListCard>
      <Text variant="small" color="muted">
        {`Up to ${MAX_FILE_MB} MB. You see what a file holds before it is saved, and nothing is added twice. You can also open a file in Blueseam from your mail.`}
      </Text>
      <ListCard>
        <ListRow
          icon="fish"
          title="A log of catches instead"
          onPress={() => router.replace("/import-log")}
        />
      </ListCard>
    </ChooseFileSheet>
  );
}
