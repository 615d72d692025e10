import { showApart, useViewport } from "@/map/camera";
import { MapLine, MapMarker } from "@/map/components/shapes";
import { STACKING } from "@/map/stacking";
import { offerTap } from "@/map/taps";
import { useIsAtHelm } from "@/steering";
import { moveStop } from "@/trips/editing";
import { selectStop, useMapEditing } from "@/trips/mapEditing";
import { useShownTrip } from "@/trips/shownTrip";
import { groupStops, type StopGroup } from "@/trips/stopGroups";
import { useProgress } from "@/trips/underWay";
import { layout } from "@/ui/Row";
import { usePalette } from "@/ui/theme";
import { boundsAround, type LatLon } from "@core/geo";
import { isConfirmed, type Trip } from "@core/records";
import { hasStop } from "@core/trips/planner/tripEdit";
import { router } from "expo-router";
import { memo, useMemo, useState } from "react";
import { View } from "react-native";
import { RouteLabel } from "./RouteLabel";
import { StopBadge } from "./StopBadge";

/** The room that a badge needs, in points, so that a thumb can tell it from the next. */
const BADGE_ROOM = 36;

export function TripRoute() {
  const shown = useShownTrip();
  const editing = useMapEditing();
  // The helm has a "Not for navigation" of its own.
  const isAtHelm = useIsAtHelm();
  const trip = editing?.trip ?? shown;
  if (!trip || !isConfirmed(trip)) return null;
  return (
    <>
      <RouteLine route={trip.route} />
      {!isAtHelm && <RouteLabel trip={trip} />}
      <StopMarkers
        trip={trip}
        isEditing={editing !== null}
        selectedIndex={editing?.selectedIndex}
      />
    </>
  );
}

const RouteLine = memo(function RouteLine({ route }: Pick<Trip, "route">) {
  const palette = usePalette();
  return (
    <>
      <MapLine points={route} color={palette.halo} width={7} zIndex={STACKING.routeCasing} />
      <MapLine points={route} color={palette.accent} width={3.5} zIndex={STACKING.route} />
    </>
  );
});

interface Props {
  trip: Trip;
  isEditing: boolean;
  selectedIndex?: number | null;
}

function StopMarkers(props: Props) {
  const viewport = useViewport();
  const groups = viewport ? groupStops(props.trip.stops, viewport, BADGE_ROOM) : [];
  return groups.map((group) => <StopMarker key={group.numbers} group={group} {...props} />);
}

function StopMarker({ trip, group, isEditing, selectedIndex }: Props & { group: StopGroup }) {
  const { indexes, numbers, point } = group;
  const [index] = indexes;
  const isSingle = indexes.length === 1;
  const isSelected = isSingle && index === selectedIndex;
  const isBehind = hasStop(useProgress(trip).behind, point);
  // The base map leaves a marker where it was dropped, so one that is refused is made anew.
  const [refusals, setRefusals] = useState(0);
  // A phone redraws a marker whenever its children are new.
  const badge = useMemo(
    () => (
      <View style={layout.target}>
        <StopBadge number={numbers} isSelected={isSelected} />
      </View>
    ),
    [numbers, isSelected],
  );

  function press() {
    if (!isEditing && offerTap({ lat: point.lat, lon: point.lon })) return;
    const bounds = boundsAround(indexes.map((at) => trip.stops[at]));
    if (!isSingle) showApart(bounds);
    else if (isEditing) selectStop(point);
    else router.navigate(`/trip/${trip.id}`);
  }

  function drop(to: LatLon) {
    if (moveStop(trip, index, { ...to, name: null })) selectStop(to);
    else setRefusals(refusals + 1);
  }

  return (
    <MapMarker
      key={refusals}
      point={point}
      label={isSingle ? `Stop ${numbers}: ${trip.stops[index].label}` : `Stops ${numbers}`}
      zIndex={STACKING.stops}
      onPress={press}
      onDragEnd={isEditing && isSingle && !isBehind ? drop : undefined}
    >
      {badge}
    </MapMarker>
  );
}
