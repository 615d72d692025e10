import { useUnits } from "@/preferences";
import { formatFish, formatRate, formatYield } from "@/season/wording";
import { Card } from "@/ui/Card";
import { List } from "@/ui/List";
import { ListRow } from "@/ui/ListRow";
import { Text } from "@/ui/Text";
import { formatDay } from "@core/format/typedTime";
import { formatMeasure } from "@core/format/units";
import { nameSpecies } from "@core/logbook";
import type { Season } from "@core/logbook/season";
import { compact, uniq } from "es-toolkit/array";
import { router } from "expo-router";

export function BestDaysCard({ bestDays }: Season) {
  if (bestDays.length === 0) return null;
  return (
    <Card title="Best days">
      <List>
        {bestDays.map(({ day, fish, tracked }) => (
          <ListRow
            key={day}
            title={`${formatFish(fish)} on ${formatDay(day)}`}
            detail={
              tracked.hours > 0
                ? `${formatRate(tracked)} an hour · ${formatYield(tracked)}`
                : "No track"
            }
            onPress={() => router.navigate(`/recap/${day}`)}
          />
        ))}
      </List>
    </Card>
  );
}

export function PersonalBestsCard({ species }: Season) {
  const units = useUnits();
  if (species.length === 0) return null;
  const rows = species.flatMap(({ measured, heaviest, longest, ...fish }) =>
    uniq(compact([heaviest, longest])).map((best) => {
      const { id, weightKg, lengthCm } = best.record;
      const sizes = compact([
        best === heaviest && formatMeasure("weightKg", weightKg, units),
        best === longest && formatMeasure("lengthCm", lengthCm, units),
      ]);
      return (
        <ListRow
          key={id}
          title={[nameSpecies(fish), ...sizes].join(", ")}
          detail={`${formatDay(best.day)} · ${measured} measured`}
          onPress={() => router.navigate(`/catch/${id}`)}
        />
      );
    }),
  );
  return (
    <Card title="Personal bests">
      {rows.length > 0 ? (
        <List>{rows}</List>
      ) : (
        <Text variant="small" color="muted">
          Add a weight or a length to a catch to see your biggest fish.
        </Text>
      )}
    </Card>
  );
}
