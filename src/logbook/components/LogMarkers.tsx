import { headingOf, hrefOf } from "@/logbook/looks";
import { useViewport } from "@/map/camera";
import { MapMarker } from "@/map/components/shapes";
import { STACKING } from "@/map/stacking";
import { offerTap } from "@/map/taps";
import { type Stored, useRecords } from "@/sync";
import { Icon, type IconName } from "@/ui/Icon";
import { layout } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { RADIUS, SPACE, themedStyles, useThemeName } from "@/ui/theme";
import { catchEntry, type Cluster, clustersIn, observationEntry } from "@core/logbook";
import { router } from "expo-router";
import { useMemo } from "react";
import { View } from "react-native";

/** The marker's anchor, at its bottom, so that it does not cover the boat when a catch is logged. */
const PIN_TIP = { x: 0.5, y: 1 };

type Logged = Stored<"catches"> | Stored<"observations">;

export function LogMarkers() {
  const viewport = useViewport();
  const catches = useRecords("catches");
  const observations = useRecords("observations");
  const clusters = useMemo(
    () => (viewport ? clustersIn<Logged>([...catches, ...observations], viewport) : []),
    [catches, observations, viewport],
  );
  return clusters.map((cluster) => <LogMarker key={cluster.newest.id} {...cluster} />);
}

function LogMarker({ newest, count, bounds }: Cluster<Logged>) {
  const theme = useThemeName();
  const entry = "type" in newest ? observationEntry(newest) : catchEntry(newest);
  const { title, icon } = headingOf(entry);
  const label = count === 1 ? title : `${title} and ${count - 1} more`;
  const open = () =>
    offerTap({ lat: newest.lat, lon: newest.lon }) ||
    router.navigate(
      count === 1 ? hrefOf(entry) : { pathname: "/logged-here", params: { ...bounds } },
    );

  // A phone redraws a marker whenever its children are new.
  const badge = useMemo(
    () => <Badge key={theme} icon={icon} count={count} />,
    [theme, icon, count],
  );

  return (
    <MapMarker
      point={newest}
      label={label}
      anchor={PIN_TIP}
      zIndex={STACKING[entry.kind]}
      onPress={open}
    >
      {badge}
    </MapMarker>
  );
}

function Badge({ icon, count }: { icon: IconName; count: number }) {
  const styles = useStyles();
  return (
    <View style={layout.target}>
      <View style={styles.badge}>
        <Icon name={icon} color="onStrong" size={18} />
        {count > 1 && (
          <Text
            variant="smallFigure"
            color="onStrong"
            maxFontSizeMultiplier={1}
            style={styles.count}
          >
            {count}
          </Text>
        )}
      </View>
      <View style={styles.stem} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    height: 30,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: palette.halo,
    backgroundColor: palette.strong,
  },
  stem: { width: 2, height: 14, backgroundColor: palette.strong },
  count: { paddingHorizontal: 3 },
}));
