import { showPlace } from "@/mapTools/readout";
import { type FoundPlace, searchPlaces } from "@/mapTools/search";
import { useCompass } from "@/preferences/compass";
import { useVantage } from "@/preferences/vantage";
import { useWaypoints } from "@/saved/hooks/useWaypoints";
import { IconButton } from "@/ui/Button";
import { Dialog } from "@/ui/Dialog";
import type { IconName } from "@/ui/Icon";
import { List } from "@/ui/List";
import { ListRow } from "@/ui/ListRow";
import { SearchField } from "@/ui/SearchField";
import { Text } from "@/ui/Text";
import { isAtSea } from "@core/chart";
import { formatPosition, formatRangeAndBearing } from "@core/format/navigation";
import type { LatLon } from "@core/geo";
import { sortMarks } from "@core/saved";
import { useDeferredValue, useMemo, useState } from "react";

/** Room for a pasted link to a map. */
const LONGEST_SEARCH = 2000;
const nothingFound = (near: LatLon) =>
  `Nothing matches. Try a port, a ground, a waypoint, or a position such as ${asTyped(near)}.`;
const asTyped = (point: LatLon) => formatPosition(point).replace(/°/g, " ").replace(/′/g, "");

const ICONS: Record<FoundPlace["kind"], IconName> = {
  position: "crosshairs",
  waypoint: "map-marker-outline",
  ground: "waves",
  port: "anchor",
};

export function SearchButton() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        kind="floating"
        icon="magnify"
        label="Search"
        style={{ marginLeft: "auto" }}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SearchDialog onClose={() => setIsOpen(false)} />}
    </>
  );
}

function SearchDialog({ onClose }: { onClose(): void }) {
  const [typed, setTyped] = useState("");
  const text = useDeferredValue(typed);
  // Held from the start, so that rows do not change places under the thumb as the boat moves.
  const [from] = useState(useVantage());
  const compass = useCompass();
  const records = useWaypoints();
  const waypoints = useMemo(() => {
    const marks = records.map((record) => ({ kind: "waypoints" as const, record }));
    return sortMarks(marks, "nearest", from);
  }, [records, from]);
  const { places, refusal } = useMemo(
    () => searchPlaces(text, waypoints, from),
    [text, waypoints, from],
  );

  const field = (
    <SearchField
      autoFocus
      label="Place or position"
      maxLength={LONGEST_SEARCH}
      value={typed}
      onChange={setTyped}
    />
  );
  return (
    <Dialog title="Search" search={field} onClose={onClose}>
      <Text variant="small" color="muted">
        {places.length > 0 ? `Ranges from ${from.name}` : (refusal ?? nothingFound(from))}
      </Text>
      <List>
        {places.map((place, index) => (
          <ListRow
            key={index}
            icon={ICONS[place.kind]}
            title={place.name}
            detail={`${place.description}${isAtSea(place) ? "" : ", on land"}${place.isModelLabelled ? "\n" : " · "}${formatRangeAndBearing(from, place, compass)}`}
            onPress={() => {
              onClose();
              showPlace(place);
            }}
          />
        ))}
      </List>
    </Dialog>
  );
}
