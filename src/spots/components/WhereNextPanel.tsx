import { useIsPro } from "@/access/entitlement";
import { slowTick } from "@/layers/scene";
import { useTodaysCatches } from "@/logbook/hooks/useTodaysCatches";
import { MapPanel } from "@/map/components/MapPanel";
import { resumeFollowing } from "@/map/following";
import { isPanelOpen } from "@/map/panels";
import { useRecentFix } from "@/map/position";
import { useCompass } from "@/preferences/compass";
import { useTargetSpecies } from "@/preferences/targetSpecies";
import { useReturnClock, useTurnFrom } from "@/returnClock/clock";
import { OutOfRange } from "@/scoring/components/OutOfRange";
import { useNow } from "@/services/useNow";
import { useSpotSearch } from "@/spots/hooks/useSpotSearch";
import { showAbovePanel, WHERE_NEXT_PANEL } from "@/spots/panels";
import { goTo, HARBOR_ENTRANCE, useIsAtHelm } from "@/steering";
import { Button } from "@/ui/Button";
import { Chips } from "@/ui/Chips";
import { Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";
import { formatRangeAndBearing } from "@core/format/navigation";
import type { LatLon } from "@core/geo";
import { waterOf } from "@core/logbook";
import type { Catch } from "@core/records";
import { NOT_FOR_NAVIGATION } from "@core/trips/planner";
import type { ReturnClock, TurnFromPoint } from "@core/trips/returnClock";
import {
  compareWithHere,
  describeMove,
  findWhereNext,
  leavesTimeToFish,
  type Ranking,
  typicalWater,
  WHERE_NEXT_RANGE_NM,
  whereNextArea,
} from "@core/trips/spots";
import { uniq } from "es-toolkit/array";
import { useEffect, useEffectEvent, useState } from "react";
import { type EmptyWording, SpotList } from "./SpotList";

const BASES = [
  { value: "score", label: "FishScore" },
  { value: "catches", label: "Like today’s fish" },
] as const;

const WHEN_EMPTY: EmptyWording = {
  "no data": {
    lead: "Too little data to rank this water.",
    text: "Cloud may hide it. The cloud-free estimate in Layers may help.",
  },
  "no water": {
    lead: `Nothing within ${WHERE_NEXT_RANGE_NM} nm is worth the run.`,
    text: "Try the other ranking, or another species.",
  },
  "off limits": {
    lead: "No place leaves time to fish.",
    text: "The good water nearby is at or past the point of return, closed, or foreign.",
  },
};

/** The panel with the three best places to move to from where the boat is. */
export function WhereNextPanel() {
  if (!useIsPro()) return null;
  return (
    <MapPanel name={WHERE_NEXT_PANEL} title="Where next?">
      <WhereNext />
    </MapPanel>
  );
}

function WhereNext() {
  const [basis, setBasis] = useState<"score" | "catches">("score");
  const catches = useTodaysCatches();
  const boat = useRecentFix();
  const species = useTargetSpecies(boat);
  const clock = useReturnClock();
  const turnFrom = useTurnFrom();
  if (!boat || !clock || !turnFrom) {
    return (
      <Notice tone="info" lead="No position at sea.">
        Where next starts from the boat. Ashore, choose Score and tap Best water.
      </Notice>
    );
  }

  if (species.scarcity === "absent") return <OutOfRange place={boat} />;

  const ofSpecies = catches.filter(({ speciesId }) => speciesId === species.id);
  const waters = ofSpecies.map((fish) => waterOf(fish).vector);
  const like = basis === "catches" ? typicalWater(waters) : undefined;
  const name = species.name.toLowerCase();
  return (
    <>
      <Chips label="Rank by" choices={BASES} value={basis} onChange={setBasis} />
      {like === null ? (
        <Notice tone="info" lead="Nothing to match yet.">
          {ofSpecies.length === 0
            ? `No ${name} is logged today. Rank by FishScore until one is.`
            : `Too little is known of the water where today’s ${name} bit. Rank by FishScore instead.`}
        </Notice>
      ) : (
        <Places key={basis} ranking={{ species, like }} {...{ boat, catches, clock, turnFrom }} />
      )}
    </>
  );
}

interface PlacesProps {
  ranking: Ranking;
  boat: LatLon;
  catches: readonly (Catch & LatLon)[];
  clock: ReturnClock;
  turnFrom(point: LatLon): TurnFromPoint;
}

/** The places hold still under the thumb as the boat moves, while their ranges and times follow it. */
function Places({ ranking, boat, catches, clock, turnFrom }: PlacesProps) {
  const compass = useCompass();
  const { name, entrance, country, timeZone } = clock.inputs.harbor.port;
  const aboard = catches.flatMap(({ speciesId, outcome }) =>
    speciesId && outcome !== "released" ? speciesId : [],
  );
  const search = useSpotSearch({
    key: ["where next"],
    ranking,
    area: whereNextArea(boat),
    time: slowTick(useNow()),
    country,
    speciesIds: uniq([ranking.species.id, ...aboard]),
    find: (request) => findWhereNext({ boat, fished: catches, turnFrom }, request),
  });

  const { data, refetch } = search;
  const spots = data?.spots;
  useMapOnPlaces(boat, spots);
  const hasLapsed = spots?.some((spot) => !leavesTimeToFish(turnFrom(spot)));
  useEffect(() => {
    if (hasLapsed) void refetch();
  }, [hasLapsed, spots, refetch]);

  return (
    <>
      <SpotList
        search={search}
        ranking={ranking}
        whenEmpty={WHEN_EMPTY}
        wayTo={(spot) => formatRangeAndBearing(boat, spot, compass)}
        noteOn={(spot) => describeMove(turnFrom(spot), clock.turn.time, timeZone)}
      />
      {data?.cause === "off limits" && (
        <Button
          kind="soft"
          label={`Head in to ${name}`}
          onPress={() => goTo({ ...entrance, name: HARBOR_ENTRANCE })}
        />
      )}
      {data && !data.cause && (
        <Text variant="small" color="muted">
          {`${compareWithHere(data, ranking)} ${NOT_FOR_NAVIGATION}.`}
        </Text>
      )}
    </>
  );
}

/** Fits the map to the boat and the places. At the helm, it follows the boat again once the panel closes. */
function useMapOnPlaces(boat: LatLon, places: readonly LatLon[] | undefined): void {
  const isAtHelm = useIsAtHelm();
  const show = useEffectEvent((points: readonly LatLon[]) =>
    showAbovePanel([boat, ...points], isAtHelm),
  );
  useEffect(() => {
    if (places?.length) show(places);
  }, [places]);
  useEffect(() => {
    if (isAtHelm) return () => void (isPanelOpen() || resumeFollowing());
  }, [isAtHelm]);
}
