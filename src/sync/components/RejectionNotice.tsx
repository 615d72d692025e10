import { Notice } from "@/ui/Notice";
import type { SyncMarks } from "@core/sync";

/** Says why the server refused a record, if it did. */
export function RejectionNotice({ record: { rejection } }: { record: SyncMarks }) {
  if (rejection === undefined) return null;
  return (
    <Notice tone="error" lead="Saved only on this phone.">
      {rejection}
    </Notice>
  );
}
