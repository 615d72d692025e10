import { waveFigure, windFigure } from "@/conditions/figures";
import type { Place } from "@/conditions/place";
import { useUnits } from "@/preferences";
import { useCompass } from "@/preferences/compass";
import { FigureGrid } from "@/ui/FigureGrid";
import { Text } from "@/ui/Text";
import { type Buoy, observedAt, type Part } from "@core/conditions";
import { formatRangeAndBearing } from "@core/format/navigation";
import { measure } from "@core/format/units";
import { formatClock } from "@core/time";
import { PartCard } from "./PartCard";

export function BuoyCard({ part, place }: { part: Part<Buoy>; place: Place }) {
  const units = useUnits();
  const compass = useCompass();
  return (
    <PartCard
      title={part.status === "unavailable" ? "Buoy" : `Buoy ${part.data.station}`}
      part={part}
      zone={place.zone}
      stamp={({ readings }) => ["Measured", observedAt(readings)]}
      advice="No report has come from a buoy here."
    >
      {({ name, position, readings }) => {
        const { windKt, windDirection, gustKt, waveM, wavePeriodS, waterC } = readings;
        // Waves are measured less often than wind.
        const isEarlier = waveM && waveM.time < observedAt(readings);
        const waves = isEarlier ? `Waves at ${formatClock(waveM.time, place.zone)}` : "Waves";
        const wind = [
          windFigure("Wind", units, windKt?.value, windDirection?.value),
          windFigure("Gusts", units, gustKt?.value),
        ];
        return (
          <>
            {name !== undefined && <Text variant="bodyStrong">{name}</Text>}
            <FigureGrid
              figures={[
                ...(windKt ? wind : []),
                waveFigure(waves, units, waveM?.value, wavePeriodS?.value),
                { label: "Water", ...measure("temperatureC", waterC?.value, units) },
              ]}
            />
            {position && (
              <Text variant="small" color="muted">
                {formatRangeAndBearing(place.position, position, compass)} from{" "}
                {place.point ? "this point" : place.port?.name}
              </Text>
            )}
          </>
        );
      }}
    </PartCard>
  );
}
