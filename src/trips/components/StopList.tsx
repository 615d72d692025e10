import { useUnits } from "@/account/preferences";
import { Divider } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { Text } from "@/ui/Text";
import { formatPosition } from "@core/navigationText";
import { knownPort } from "@core/planner";
import type { Stop, Trip } from "@core/records";
import { SPECIES } from "@core/species";
import { formatClock } from "@core/time";
import { formatMeasure } from "@core/units";
import { useState } from "react";
import { View } from "react-native";
import { StopBadge } from "./StopBadge";

/** A tap on a stop unfolds its reason and position. */
export function StopList({ trip }: { trip: Trip }) {
  const [open, setOpen] = useState<number | null>(null);
  const units = useUnits();
  const { timeZone } = knownPort(trip.originPortId);

  function detailOf(stop: Stop, isOpen: boolean) {
    const facts = [
      formatClock(stop.arrival, timeZone),
      stop.depthM !== null && formatMeasure("depthM", stop.depthM, units),
      trip.speciesIds.length > 1 && SPECIES[stop.speciesId].name,
    ];
    const more = isOpen ? [formatPosition(stop), stop.reason] : [];
    return [facts.filter(Boolean).join(" · "), ...more].join("\n");
  }

  return (
    <View role="list" aria-label="Stops">
      {trip.stops.map((stop, index) => (
        <View key={index} role="listitem">
          <Divider />
          <ListRow
            leading={<StopBadge number={index + 1} />}
            title={stop.label}
            detail={detailOf(stop, open === index)}
            trailing={
              <Text variant="bodyStrong" color="good" aria-label={`FishScore ${stop.score}`}>
                {stop.score}
              </Text>
            }
            onPress={() => setOpen(open === index ? null : index)}
          />
        </View>
      ))}
    </View>
  );
}
