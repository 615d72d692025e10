import { PositionField } from "@/chart/components/PositionField";
import { useLastFish, useTripTargets } from "@/helm/targets";
import { useCompass } from "@/preferences/compass";
import { useVantage } from "@/preferences/vantage";
import { clearTarget, goTo, type Target, useChosenTarget } from "@/steering";
import { useRecords } from "@/sync";
import { Button } from "@/ui/Button";
import { Dialog } from "@/ui/Dialog";
import type { IconName } from "@/ui/Icon";
import { List } from "@/ui/List";
import { ListRow } from "@/ui/ListRow";
import { Text } from "@/ui/Text";
import { formatRangeAndBearing } from "@core/format/navigation";
import { boundsAround, boundsContain, distanceNm, type LatLon } from "@core/geo";
import { positionFieldSchema } from "@core/position";
import { revalidateLogic, useForm } from "@tanstack/react-form";
import { sortBy } from "es-toolkit/array";
import { useMemo, useState } from "react";
import { z } from "zod";

const NEARBY = { count: 5, nm: 20 };

/** The choice of a target: a typed position, the last fish, the trip's stops or a waypoint nearby. */
export function GoDialog({ onClose }: { onClose(): void }) {
  const [from, compass] = [useVantage(), useCompass()];
  const chosen = useChosenTarget();
  const trip = useTripTargets();
  const lastFish = useLastFish();
  const waypoints = useNearbyWaypoints(from);

  const andClose = (action: () => void) => () => {
    onClose();
    action();
  };
  function go(target: Target) {
    onClose();
    goTo(target);
  }
  const rowsOf = (targets: readonly Target[], icon: IconName) =>
    targets.map((target, index) => (
      <ListRow
        key={index}
        icon={icon}
        title={target.name}
        detail={formatRangeAndBearing(from, target, compass)}
        onPress={() => go(target)}
      />
    ));

  return (
    <Dialog title="Go to" onClose={onClose}>
      {chosen && (
        <Button
          kind="soft"
          label={trip ? `Back to the trip: ${trip.next.name}` : "Clear the target"}
          onPress={andClose(clearTarget)}
        />
      )}
      {!chosen && trip?.skip && (
        <Button
          kind="soft"
          icon="skip-next"
          label={`Skip ${trip.next.name.toLowerCase()}`}
          onPress={andClose(trip.skip)}
        />
      )}
      <TypedPosition near={from} onGo={go} />
      <List>
        {rowsOf(lastFish ? [lastFish] : [], "fish")}
        {rowsOf(trip?.all ?? [], "map-marker-path")}
        {rowsOf(waypoints, "bookmark-outline")}
      </List>
      <Text variant="small" color="muted">
        For any other point, press and hold the map.
      </Text>
    </Dialog>
  );
}

/** The waypoints nearest to where the dialog opened, so that no row moves under a thumb. */
function useNearbyWaypoints(boat: LatLon): Target[] {
  const [from] = useState(boat);
  const waypoints = useRecords("waypoints");
  return useMemo(() => {
    const area = boundsAround([from], NEARBY.nm);
    const ranged = waypoints
      .filter((waypoint) => boundsContain(area, waypoint))
      .map((waypoint) => ({ ...waypoint, nm: distanceNm(from, waypoint) }));
    return sortBy(ranged, ["nm"]).slice(0, NEARBY.count);
  }, [waypoints, from]);
}

function TypedPosition({ near, onGo }: { near: LatLon; onGo(target: Target): void }) {
  const schema = z.object({ position: positionFieldSchema(near) });
  const form = useForm({
    defaultValues: { position: "" },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit: ({ value }) => onGo({ ...schema.parse(value).position, name: "Typed position" }),
  });
  return (
    <>
      <form.Field name="position">{(field) => <PositionField field={field} />}</form.Field>
      <Button label="Go to this position" onPress={() => void form.handleSubmit()} />
    </>
  );
}
