import { useUnits } from "@/preferences";
import { useBoat } from "@/preferences/boat";
import {
  correctionsSchema,
  correctVoyage,
  setSpareBoat,
  SPARE_FIGURES,
  spareBoatSchema,
} from "@/returnClock/corrections";
import { spareBoatState } from "@/services/storedStates";
import { useStore } from "@/services/useStore";
import { BOAT_FIGURES, symbolOf } from "@/trips/boatForm";
import { BoatRow } from "@/trips/components/BoatRow";
import { Card } from "@/ui/Card";
import { FigureGrid } from "@/ui/FigureGrid";
import { ListCard } from "@/ui/List";
import { Text } from "@/ui/Text";
import { displayUnit, formatMeasure, measure } from "@core/format/units";
import { measuredText } from "@core/logbook";
import { formatDuration } from "@core/time";
import { homeSpeedKt, type ReturnClock } from "@core/trips/returnClock";
import { compact } from "es-toolkit/array";
import { FiguresForm } from "./FiguresForm";

const TITLE = "Fuel and speed";

/** The fuel count and today's speed, with the fields that correct them. */
export function FuelCard({ clock: { inputs, fuelLeftL } }: { clock: ReturnClock }) {
  const units = useUnits();
  const { fuel, voyage } = inputs;
  const { startL, runNm, trolledMs } = voyage.log;
  const start = startL === null ? "a full tank" : `your ${formatMeasure("fuelL", startL, units)}`;
  return (
    <Card
      role="region"
      aria-label={TITLE}
      title={TITLE}
      aside={fuel ? "A third stays in reserve" : undefined}
    >
      <FigureGrid
        figures={[
          { label: "Fuel aboard", ...measure("fuelL", fuelLeftL, units) },
          { label: "Speed home", ...measure("speedKt", homeSpeedKt(inputs), units) },
        ]}
      />
      {fuel && (
        <Text variant="small" color="muted">
          {`Counted from ${start}: ${formatMeasure("distanceNm", runNm, units)} run and ${formatDuration(trolledMs)} trolled.`}
        </Text>
      )}
      <FiguresForm
        key={fuel ? "with fuel" : "speed only"}
        fields={compact([
          fuel && { name: "leftL", label: "Fuel left", unit: symbolOf("tankL", units) },
          { name: "todayKt", label: "Speed home", unit: "kt" },
        ])}
        schema={correctionsSchema(units, fuel?.tankL)}
        submitLabel="Correct the clock"
        onSubmit={correctVoyage}
      />
    </Card>
  );
}

/** The account's boat or, with none, the figures that the clock needs. Those need no account or signal. */
export function BoatCard() {
  const units = useUnits();
  const spare = useStore(spareBoatState, ({ boat }) => boat);
  if (useBoat()) {
    return (
      <ListCard>
        <BoatRow />
      </ListCard>
    );
  }
  const fields = SPARE_FIGURES.map((name) => {
    const { label, quantity } = BOAT_FIGURES[name];
    const text = measuredText(displayUnit(quantity, units), spare?.[name]);
    return { name, label, unit: symbolOf(name, units), text };
  });
  return (
    <Card title="Your boat" aside="Kept on this phone">
      <FiguresForm
        key={JSON.stringify(spare)}
        fields={fields}
        schema={spareBoatSchema(units)}
        submitLabel="Use this boat"
        onSubmit={setSpareBoat}
      />
    </Card>
  );
}
