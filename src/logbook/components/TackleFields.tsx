import { useUnits } from "@/account/preferences";
import type { CatchFormApi } from "@/logbook/hooks/useCatchForm";
import { useRecords } from "@/sync";
import { Chips } from "@/ui/Chips";
import { FormField, NumberField } from "@/ui/FormField";
import { hookDepthUnit, luresByUse } from "@core/logbook";
import { useMemo } from "react";

const SUGGESTED_LURES = 3;

export function TackleFields({ form }: { form: CatchFormApi }) {
  const { symbol } = hookDepthUnit(useUnits());
  const catches = useRecords("catches");
  const usualLures = useMemo(
    () =>
      luresByUse(catches)
        .slice(0, SUGGESTED_LURES)
        .map(({ label }) => ({ label, value: label })),
    [catches],
  );

  return (
    <>
      <form.Field name="details.lure">
        {(field) => (
          <>
            <FormField field={field} label="Lure" />
            {usualLures.length > 0 && (
              <Chips
                label="Your usual lures"
                choices={usualLures}
                value={field.state.value}
                onChange={field.handleChange}
              />
            )}
          </>
        )}
      </form.Field>
      <form.Field name="details.depthM">
        {(field) => <NumberField field={field} label="Depth hooked" unit={symbol} />}
      </form.Field>
    </>
  );
}
