import { useUnits } from "@/preferences";
import { getServices } from "@/services";
import { explainError } from "@/services/api";
import { IconButton } from "@/ui/Button";
import { showToast } from "@/ui/Toast";
import { logbookCsv, type SpotEntry } from "@core/logbook";

/** Exports the catches and observations that the filters let through. */
export function ExportCsvButton({ entries }: { entries: readonly SpotEntry[] }) {
  const units = useUnits();
  const share = () =>
    getServices()
      .sharing.shareFile({
        title: "Blueseam logbook",
        type: "csv",
        text: logbookCsv(entries, units),
      })
      .catch((error) => showToast(explainError(error)));
  return (
    <IconButton
      kind="soft"
      icon="export-variant"
      label="Export as CSV"
      disabled={entries.length === 0}
      onPress={share}
    />
  );
}
