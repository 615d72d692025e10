import { MapStatus } from "@/map/components/MapStatus";
import { useRecentFix } from "@/map/position";
import { useUnits } from "@/preferences";
import { useReturnClock, useTurnFrom } from "@/returnClock/clock";
import { useTripUnderWay } from "@/trips/underWay";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { floatingLook, RADIUS, themedStyles } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import type { LatLon } from "@core/geo";
import {
  describeAlerts,
  describeAssumptions,
  describeEbbAhead,
  describeGaps,
  homeSpeedKt,
  isLate,
  summarizeClock,
} from "@core/trips/returnClock";
import { compact } from "es-toolkit/array";
import { router } from "expo-router";

const NAME = "Return clock";
/** With fewer lines than this, the time is smaller and the notes come first. */
const ROOMY_LINES = 4;
const openSheet = () => router.navigate("/return-clock");

interface CardProps {
  target?: (LatLon & { name: string }) | null;
  /** How many lines of small print there is room for. What is cut off is on the clock's sheet. */
  lines: number;
}

/**
 * The time to turn for home, at the helm. It is amber, and red once that time has come. It warns if
 * the `target` that the boat steers for is too far out.
 */
export function ReturnClockCard({ target, lines }: CardProps) {
  const styles = useStyles();
  const clock = useReturnClock();
  const turnFrom = useTurnFrom();
  const units = useUnits();
  if (!clock) return <NoPositionBanner />;

  const { title, aside, detail } = summarizeClock(clock, units);
  const isTooFar = target && clock.phase === "open" && turnFrom?.(target).isPastReturn;
  const alerts = compact([
    isTooFar && `${target.name} is past the point of return`,
    ...describeAlerts(clock, units),
  ]);
  const notes = compact([
    compact([...describeGaps(clock).map(({ lead }) => lead), alerts.join(". ")]).join(" "),
    describeAssumptions(clock)
      .map(({ lead }) => lead)
      .join(" "),
  ]);
  const isBrief = lines < ROOMY_LINES;
  const ink = isLate(clock) ? "danger" : "caution";
  return (
    <Touchable
      aria-label={[NAME, `${title}, ${aside}`, detail, ...notes].join(". ")}
      style={[styles.card, isLate(clock) && styles.late]}
      onPress={openSheet}
    >
      <Row spread wrap gap="xs">
        <Text variant={isBrief ? "figure" : "title"} role={undefined} color={ink}>
          {title}
        </Text>
        <Text variant={isBrief ? "bodyStrong" : "figure"} color={ink}>
          {aside}
        </Text>
      </Row>
      <Text variant="smallStrong" color={ink} numberOfLines={lines}>
        {isBrief ? (
          (notes[0] ?? detail)
        ) : (
          <>
            <Text variant="small" color={ink}>
              {detail}
            </Text>
            {notes.map((note) => `\n${note}`)}
          </>
        )}
      </Text>
    </Touchable>
  );
}

/** The same time in one line, for the map outside the helm view. It never folds. */
export function ReturnClockBanner() {
  const clock = useReturnClock();
  const units = useUnits();
  if (!clock) return <NoPositionBanner />;

  const { title, aside, detail } = summarizeClock(clock, units);
  const notes = compact([...describeGaps(clock).map(({ lead }) => lead), describeEbbAhead(clock)]);
  // With no boat entered the speed is a guess, and a slower boat must not take the time for its own.
  const { phase, inputs } = clock;
  const pace = phase === "open" && !inputs.fuel ? ` at ${homeSpeedKt(inputs)} kt` : "";
  return (
    <MapStatus
      isPinned
      isWhole
      name={NAME}
      icon="clock-outline"
      tone={isLate(clock) ? "danger" : "caution"}
      title={`${title}${pace}, ${aside}`}
      details={compact([notes.join(" ")])}
      press={{
        label: [NAME, `${title}, ${aside}`, detail, ...notes].join(". "),
        onPress: openSheet,
      }}
    />
  );
}

/** Says that there is no clock, on a trip's day when the phone does not know where it is. */
function NoPositionBanner() {
  const trip = useTripUnderWay();
  const fix = useRecentFix();
  if (!trip || fix) return null;
  return (
    <MapStatus
      isPinned
      isWhole
      name={NAME}
      icon="crosshairs-off"
      tone="caution"
      title="No position, so no time to turn"
      press={{ onPress: openSheet }}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    ...floatingLook(palette),
    backgroundColor: palette.cautionSoft,
    borderRadius: RADIUS.card,
    paddingHorizontal: 14,
    paddingVertical: 4,
    alignSelf: "stretch",
  },
  late: { backgroundColor: palette.dangerSoft },
}));
