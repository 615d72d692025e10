import { useIsPro } from "@/access/entitlement";
import { slowTick } from "@/layers/scene";
import { useWaterMatchRef } from "@/layers/waterMatch/reference";
import { useViewport } from "@/map/camera";
import { MapPanel } from "@/map/components/MapPanel";
import { useOpenPanel } from "@/map/panels";
import { useMapTime } from "@/ocean/timeline";
import { useCompass } from "@/preferences/compass";
import { useHomePort } from "@/preferences/ports";
import { useTargetSpecies } from "@/preferences/targetSpecies";
import { useVantage } from "@/preferences/vantage";
import { OutOfRange } from "@/scoring/components/OutOfRange";
import { useSpotSearch } from "@/spots/hooks/useSpotSearch";
import { BEST_WATER_PANEL, boundsAbovePanel } from "@/spots/panels";
import { Notice } from "@/ui/Notice";
import { formatRangeAndBearing } from "@core/format/navigation";
import type { Bounds } from "@core/geo";
import { findBestWater, isTooWideToSearch, type Ranking } from "@core/trips/spots";
import { type EmptyWording, SpotList } from "./SpotList";

const WHEN_EMPTY: EmptyWording = {
  "no data": {
    lead: "Too little data to rank this view.",
    text: "Move the map to open water that is clear of cloud.",
  },
  "no water": { lead: "Nothing in view rates well.", text: "Move the map, or zoom out." },
  "off limits": {
    lead: "The good water in view is closed, foreign or too near the shore.",
    text: "Move the map, or zoom out.",
  },
};

/** The panel with the three best spots in the map above it. It follows the map and its time. */
export function BestWaterPanel() {
  const ranking = { species: useTargetSpecies(), like: useWaterMatchRef()?.vector };
  const viewport = useViewport(useOpenPanel() === BEST_WATER_PANEL);
  if (!useIsPro() || !viewport) return null;
  const area = boundsAbovePanel(viewport);
  const kind = ranking.like ? "matching" : ranking.species.name.toLowerCase();
  return (
    <MapPanel name={BEST_WATER_PANEL} title={`Best ${kind} water in view`}>
      {!ranking.like && ranking.species.scarcity === "absent" ? (
        <OutOfRange />
      ) : isTooWideToSearch(area) ? (
        <Notice tone="info" lead="Zoom in first.">
          This view is too wide to pick spots from.
        </Notice>
      ) : (
        <BestSpots ranking={ranking} area={area} />
      )}
    </MapPanel>
  );
}

function BestSpots({ ranking, area }: { ranking: Ranking; area: Bounds }) {
  const vantage = useVantage();
  const compass = useCompass();
  const search = useSpotSearch({
    key: ["best water", area],
    ranking,
    area,
    time: slowTick(useMapTime()),
    country: useHomePort().country,
    speciesIds: [ranking.species.id],
    find: (request) => findBestWater(area, request),
  });
  return (
    <SpotList
      search={search}
      ranking={ranking}
      whenEmpty={WHEN_EMPTY}
      wayTo={(spot, index) =>
        formatRangeAndBearing(vantage, spot, compass) + (index === 0 ? ` from ${vantage.name}` : "")
      }
    />
  );
}
