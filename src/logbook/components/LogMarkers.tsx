import { describeCluster, hrefOf, type Logged } from "@/logbook/looks";
import { useViewport } from "@/map/camera";
import { MapMarker } from "@/map/components/shapes";
import { positionState } from "@/map/position";
import { STACKING } from "@/map/stacking";
import { offerTap } from "@/map/taps";
import { useStore } from "@/services/useStore";
import { useRecords } from "@/sync";
import { Icon, type IconName } from "@/ui/Icon";
import { layout } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { RADIUS, SPACE, themedStyles } from "@/ui/theme";
import type { LatLon } from "@core/geo";
import { toScreen } from "@core/geo/viewport";
import { catchEntry, type Cluster, clustersIn, observationEntry } from "@core/logbook";
import { hasPosition } from "@core/records";
import { router } from "expo-router";
import { useMemo } from "react";
import { View } from "react-native";

/** The length of a pin's stem, which holds its badge clear of a boat on the same spot. */
const STEM = 20;
/** How far to the side of a pin's tip, and how far above it, the boat would touch the badge. */
const UNDER_BADGE = { aside: 60, from: 6, to: 70 };

export function LogMarkers() {
  const viewport = useViewport();
  const catches = useRecords("catches");
  const observations = useRecords("observations");
  const placed = useMemo(
    () => [...catches.filter(hasPosition), ...observations],
    [catches, observations],
  );
  const clusters = useMemo(
    () => (viewport ? clustersIn(placed, viewport) : []),
    [placed, viewport],
  );
  return clusters.map((cluster) => <LogMarker key={cluster.newest.id} {...cluster} />);
}

function LogMarker({ newest, members, bounds }: Cluster<Logged & LatLon>) {
  const { label, fishCount, sightingCount, sightingIcon } = describeCluster(members);
  const hangsDown = useIsBoatJustAbove(newest);
  const entry = "type" in newest ? observationEntry(newest) : catchEntry(newest);
  const open = () =>
    offerTap({ lat: newest.lat, lon: newest.lon }) ||
    router.navigate(
      members.length === 1 ? hrefOf(entry) : { pathname: "/logged-here", params: { ...bounds } },
    );

  // A phone redraws a marker whenever its children are new.
  const pin = useMemo(
    () => <Pin {...{ fishCount, sightingCount, sightingIcon, hangsDown }} />,
    [fishCount, sightingCount, sightingIcon, hangsDown],
  );

  return (
    <MapMarker
      point={newest}
      label={label}
      anchor={{ x: 0.5, y: hangsDown ? 0 : 1 }}
      zIndex={fishCount > 0 ? STACKING.catches : STACKING.observations}
      onPress={open}
    >
      {pin}
    </MapMarker>
  );
}

/** Whether the boat is where the badge of an upright pin at this point would be. */
function useIsBoatJustAbove(point: LatLon): boolean {
  const viewport = useViewport();
  return useStore(positionState, ({ fix }) => {
    if (!fix || !viewport) return false;
    const [boat, tip] = [toScreen(viewport, fix), toScreen(viewport, point)];
    const { aside, from, to } = UNDER_BADGE;
    return Math.abs(boat.x - tip.x) < aside && tip.y - boat.y > from && tip.y - boat.y < to;
  });
}

type PinProps = Omit<ReturnType<typeof describeCluster>, "label"> & { hangsDown: boolean };

function Pin({ fishCount, sightingCount, sightingIcon, hangsDown }: PinProps) {
  const styles = useStyles();
  return (
    <View style={[layout.target, hangsDown && styles.hanging]}>
      <View style={styles.badge}>
        {fishCount > 0 && <Tally icon="fish" count={fishCount} />}
        {sightingCount > 0 && <Tally icon={sightingIcon} count={sightingCount} />}
      </View>
      <View style={styles.stem} />
    </View>
  );
}

function Tally({ icon, count }: { icon: IconName; count: number }) {
  return (
    <>
      <Icon name={icon} color="onStrong" size={18} />
      {count > 1 && (
        <Text variant="smallFigure" color="onStrong" maxFontSizeMultiplier={1}>
          {count}
        </Text>
      )}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: 3,
    height: 30,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: palette.halo,
    backgroundColor: palette.strong,
  },
  stem: { width: 2, height: STEM, backgroundColor: palette.strong },
  hanging: { flexDirection: "column-reverse" },
}));
