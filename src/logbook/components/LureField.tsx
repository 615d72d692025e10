import { useRecords } from "@/sync";
import { Chips } from "@/ui/Chips";
import { FormField, type TextBinding } from "@/ui/FormField";
import { luresByUse } from "@core/logbook";
import { useMemo } from "react";

const SUGGESTED = 3;

/** Offers the most used lures, which spares wet hands the typing. */
export function LureField({ field }: { field: TextBinding }) {
  const catches = useRecords("catches");
  const usual = useMemo(() => luresByUse(catches).slice(0, SUGGESTED), [catches]);
  return (
    <>
      <FormField field={field} label="Lure" />
      {usual.length > 0 && (
        <Chips
          label="Your usual lures"
          choices={usual.map(({ label }) => ({ label, value: label }))}
          value={field.state.value}
          onChange={field.handleChange}
        />
      )}
    </>
  );
}
