import { openMyWater } from "@/preferences/myWater";
import { useFishingRegion } from "@/preferences/targetSpecies";
import { useSuggestedRanges } from "@/season/hooks/useSeason";
import { explainPattern, formatYield, namePattern } from "@/season/wording";
import { Card } from "@/ui/Card";
import { List } from "@/ui/List";
import { ListRow } from "@/ui/ListRow";
import { Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";
import { LEAST_PATTERN_DAYS, type Season } from "@core/logbook/season";
import { type SpeciesId, speciesName } from "@core/species";
import { useDeferredValue } from "react";

/** What is beyond chance, and the species for which that is enough to offer My water. */
export function PatternsCard({ totals: { tracked }, patterns, species }: Season) {
  // Each offer reads the whole log, so they wait until the screen has shown.
  const caught = useDeferredValue(species, []);
  if (tracked.hours === 0) {
    return (
      <Notice tone="info" lead="Counts only.">
        With no track, these mostly show where you spend your time. Record one while you fish to get
        fish per hour.
      </Notice>
    );
  }
  return (
    <Card title="Patterns" aside={patterns.length > 0 ? "Beyond chance" : undefined}>
      {patterns.length === 0 && (
        <Text variant="small" color="muted">
          With {formatYield(tracked)}, any difference below could still be luck. A pattern takes at
          least {LEAST_PATTERN_DAYS} days on which you fished both in and out of its water.
        </Text>
      )}
      <List>
        {patterns.map((pattern) => (
          <ListRow
            key={pattern.circumstance}
            icon="trending-up"
            title={namePattern(pattern)}
            detail={explainPattern(pattern)}
          />
        ))}
        {caught.map(({ speciesId }) => speciesId && <OfferRow key={speciesId} id={speciesId} />)}
      </List>
    </Card>
  );
}

function OfferRow({ id }: { id: SpeciesId }) {
  const region = useFishingRegion();
  const ranges = Object.values(useSuggestedRanges(id, region.basin));
  if (ranges.length === 0) return null;
  return (
    <ListRow
      icon="tune-variant"
      title={`Score ${speciesName(id, region).toLowerCase()} by my water`}
      detail={ranges.map(({ pattern }) => pattern.label).join(" · ")}
      onPress={() => openMyWater(id)}
    />
  );
}
