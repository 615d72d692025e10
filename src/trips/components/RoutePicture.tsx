import { useOceanQuery } from "@/ocean";
import { readOcean } from "@/ocean/reading";
import { SeaPicture } from "@/picture/components/SeaPicture";
import { pictureArea } from "@/picture/view";
import { currentTime } from "@/services";
import { useNow } from "@/services/useNow";
import { groupStops } from "@/trips/stopGroups";
import { FONT } from "@/ui/fonts";
import { Text } from "@/ui/Text";
import { SPACE, usePalette } from "@/ui/theme";
import { counted } from "@core/format/units";
import { toScreen, type Viewport } from "@core/geo/viewport";
import { readTemperatureGrid } from "@core/ocean/sampling/temperatureGrid";
import type { Trip } from "@core/records";
import { formatAge, startOfHour } from "@core/time";
import { isTripOpen, NOT_FOR_NAVIGATION } from "@core/trips/planner";
import { View } from "react-native";
import { G, Polyline, Rect, Text as SvgText } from "react-native-svg";

const BADGE = { height: 20, perFigure: 6 };

/** A charted trip's route over the present sea temperature or, once the trip is over, the plain chart. */
export function RoutePicture({ trip }: { trip: Trip }) {
  const now = useNow();
  const area = pictureArea(trip.route);
  const isOpen = isTripOpen(trip, now);
  const { data } = useOceanQuery({
    queryKey: ["route-water", area, startOfHour(now)],
    enabled: isOpen,
    queryFn: () => readOcean(area, (ocean) => readTemperatureGrid(ocean, area, currentTime())),
  });
  const water = isOpen ? data?.value.grid : undefined;
  const source = water
    ? `Temp${water.isEstimate ? " estimate" : ""}, ${formatAge(now - water.sourceTime)} old`
    : water === null && "Temp: data unavailable";

  return (
    <View style={{ gap: SPACE.xs }}>
      <SeaPicture
        label={`The route, with ${counted(trip.stops.length, "stop")}`}
        area={area}
        water={water}
      >
        {(view) => (
          <>
            <Line route={trip.route} view={view} />
            <Badges stops={trip.stops} view={view} />
          </>
        )}
      </SeaPicture>
      <Text variant="small" color="muted">
        {[source, NOT_FOR_NAVIGATION].filter(Boolean).join(" · ")}
      </Text>
    </View>
  );
}

/** The route, cased as on the map so that it shows over cold water. */
function Line({ route, view }: Pick<Trip, "route"> & { view: Viewport }) {
  const { accent, halo } = usePalette();
  const points = route
    .map((point) => toScreen(view, point))
    .map(({ x, y }) => `${x},${y}`)
    .join(" ");
  const line = { points, fill: "none", strokeLinejoin: "round", strokeLinecap: "round" } as const;
  return (
    <>
      <Polyline {...line} stroke={halo} strokeWidth={5} />
      <Polyline {...line} stroke={accent} strokeWidth={2.5} />
    </>
  );
}

function Badges({ stops, view }: Pick<Trip, "stops"> & { view: Viewport }) {
  const { accent, onAccent, halo } = usePalette();
  const { height, perFigure } = BADGE;
  return groupStops(stops, view, height).map(({ numbers, point }) => {
    const { x, y } = toScreen(view, point);
    const width = height + perFigure * (numbers.length - 1);
    const box = { x: x - width / 2, y: y - height / 2, width, height, rx: height / 2 };
    const type = { x, y: y + 4, fontFamily: FONT.bold, fontSize: 12 };
    return (
      <G key={numbers}>
        <Rect {...box} fill={accent} stroke={halo} strokeWidth={1.5} />
        <SvgText {...type} textAnchor="middle" fill={onAccent}>
          {numbers}
        </SvgText>
      </G>
    );
  });
}
