import { DirectionArrow } from "@/conditions/components/DirectionArrow";
import { useUnits } from "@/preferences";
import { layout, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { RADIUS, SPACE, themedStyles, TOUCH, useIsCramped, useIsNarrow } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { formatMeasure, measure, type Quantity } from "@core/format/units";
import type { Handling } from "@core/records/boat";
import type { Span } from "@core/time";
import { describeWeekDay, formatWindow, NO_WINDOW_REASONS, type WeekDay } from "@core/trips/week";
import { ramp } from "@core/util/math";
import { useWindowDimensions, View } from "react-native";
import { Svg } from "react-native-svg";

/** The columns' widths at the usual text size. */
const WIDTHS = { name: 48, wind: 66, seas: 72, hours: 34 };
const ARROW_SIZE = 16;

interface Props {
  day: WeekDay;
  name: string;
  handling: Handling;
  /** The Weather Service's alerts for the day, by name. */
  alerts: readonly string[];
  isChosen: boolean;
  onPress(): void;
}

/** One day of the week: its worst wind and sea, and its hours on the grounds or why it has none. */
export function WeekRow({ day, name, handling, alerts, isChosen, onPress }: Props) {
  const { verdict, windiest, roughest, fishing } = day;
  const styles = useStyles();
  const units = useUnits();
  const { fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrow();
  const isCramped = useIsCramped();
  const column = (id: keyof typeof WIDTHS) => ({ minWidth: WIDTHS[id] * Math.min(fontScale, 2) });
  const isWindy = (windiest?.windSpeed ?? 0) > handling.windLimitKt;
  const isHigh = (roughest?.waveHeight ?? 0) > handling.seaLimitM;
  const label = [
    `${name}${day.isOutlook ? ", outlook" : ""}`,
    describeWeekDay(day, units),
    ...alerts,
  ];
  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      aria-label={label.join(". ")}
      style={[styles.row, isChosen && styles.chosen]}
      onPress={onPress}
    >
      <Row wrap gap="xs">
        <Text variant="smallStrong" style={isCramped ? styles.ownLine : column("name")}>
          {name}
        </Text>
        {verdict !== "over" && (
          <>
            <Row style={[column("wind"), styles.wind]}>
              <Svg width={ARROW_SIZE} height={ARROW_SIZE}>
                <DirectionArrow
                  x={ARROW_SIZE / 2}
                  y={ARROW_SIZE / 2}
                  from={windiest?.windDirection ?? null}
                  color={isWindy ? "cautionMark" : "muted"}
                />
              </Svg>
              <Reading quantity="speedKt" value={windiest?.windSpeed} isPastLimit={isWindy} />
            </Row>
            <Text variant="small" color="muted" style={!isCramped && column("seas")}>
              <Reading quantity="waveM" value={roughest?.waveHeight} isPastLimit={isHigh} />
              {roughest?.wavePeriod
                ? ` ${formatMeasure("periodS", roughest.wavePeriod, units)}`
                : ""}
            </Text>
          </>
        )}
        <Row gap="xs" style={isNarrow && verdict !== "over" ? styles.ownLine : layout.fill}>
          {verdict === "window" ? (
            <>
              <DayTrack day={day} />
              <Text variant="smallFigure" style={[column("hours"), styles.hours]}>
                {fishing && formatWindow(fishing)}
              </Text>
            </>
          ) : (
            <Text
              variant={verdict === "rough" ? "smallStrong" : "small"}
              color={verdict === "rough" ? "caution" : "muted"}
            >
              {NO_WINDOW_REASONS[verdict]}
            </Text>
          )}
        </Row>
      </Row>
      {alerts.length > 0 && (
        <Text variant="smallStrong" color="caution">
          {alerts.join(" · ")}
        </Text>
      )}
    </Touchable>
  );
}

function Reading(props: { quantity: Quantity; value?: number | null; isPastLimit: boolean }) {
  const { figure, unit } = measure(props.quantity, props.value, useUnits());
  return (
    <Text variant="smallFigure" color={props.isPastLimit ? "caution" : "text"}>
      {figure}
      <Text variant="small" color="muted">{` ${unit}`}</Text>
    </Text>
  );
}

/** The daylight as a track, with the time on the grounds in it and the ebbs to avoid under it. */
function DayTrack({ day: { light, fishing, ebbs, isOutlook } }: { day: WeekDay }) {
  const styles = useStyles();
  const percent = (time: number) => 100 * ramp(time, light.start, light.end);
  const over = ({ start, end }: Span) =>
    ({ left: `${percent(start)}%`, width: `${percent(end) - percent(start)}%` }) as const;
  return (
    <View style={layout.fill}>
      <View style={styles.track}>
        {fishing && <View style={[styles.fishing, over(fishing), isOutlook && styles.faint]} />}
      </View>
      {ebbs?.map((ebb) => (
        <View key={ebb.start} style={[styles.ebb, styles.underTrack, over(ebb)]} />
      ))}
    </View>
  );
}

/** Says what the marks under the tracks are. */
export function EbbKey() {
  const styles = useStyles();
  return (
    <Row gap="xs" aria-hidden>
      <View style={[styles.ebb, { width: SPACE.lg }]} />
      <Text variant="small" color="muted">
        Ebb to avoid
      </Text>
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    minHeight: TOUCH.least,
    justifyContent: "center",
    marginHorizontal: -SPACE.sm,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.field,
  },
  chosen: { backgroundColor: palette.accentSoft },
  wind: { gap: 2 },
  ownLine: { width: "100%" },
  hours: { textAlign: "right" },
  track: { height: 12, borderRadius: 6, overflow: "hidden", backgroundColor: palette.line },
  fishing: { position: "absolute", top: 0, bottom: 0, backgroundColor: palette.accent },
  faint: { opacity: 0.5 },
  ebb: { height: 3, borderRadius: 2, backgroundColor: palette.cautionMark },
  underTrack: { position: "absolute", top: 14 },
}));
