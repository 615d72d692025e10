import { useBar } from "@/conditions/hooks/useBar";
import { useUnits } from "@/preferences";
import { useNow } from "@/services/useNow";
import { Card } from "@/ui/Card";
import { Loading } from "@/ui/EmptyState";
import { Figure } from "@/ui/Figure";
import { layout, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { RADIUS, SPACE, usePalette } from "@/ui/theme";
import type { Port } from "@core/chart";
import { currentStationOf } from "@core/conditions/tides";
import { MISSING } from "@core/format/units";
import { formatAgo, type Span } from "@core/time";
import { barWord, nameBar } from "@core/trips/planner";
import {
  currentFigures,
  describeAvoidance,
  describeCurrentGap,
} from "@core/trips/planner/barOutlook";
import { compact } from "es-toolkit/array";
import { StyleSheet, View, type ViewProps } from "react-native";
import { BarDetails } from "./BarDetails";
import { CurrentCurve } from "./CurrentCurve";

const TONES = {
  plain: { ink: "text", fill: "background" },
  caution: { ink: "caution", fill: "cautionSoft" },
  danger: { ink: "danger", fill: "dangerSoft" },
} as const;

interface Props extends Pick<ViewProps, "style"> {
  port: Port;
  /** A later day whose current to show. The report and the buoy are always the latest. */
  day?: Span;
}

/**
 * When to cross a port's bar: the Coast Guard's word, the current and the nearest buoy. A port with
 * no bar gets its current alone, and one on an open coast with no station gets nothing.
 */
export function BarCard(props: Props) {
  const { port } = props;
  if (!port.hasBar && !currentStationOf(port) && port.waters !== "inland") return null;
  return <EntranceCard {...props} />;
}

function EntranceCard({ port, day, style }: Props) {
  const now = useNow();
  const units = useUnits();
  const { outlook, hasSeas, official, restriction, buoy } = useBar(port, day);
  const isBar = port.hasBar;
  const title = isBar ? nameBar(port) : "Tidal current";
  const report = official?.status === "unavailable" ? undefined : official;
  const currents = outlook?.tides?.currents;
  const figures = [
    ...(outlook ? currentFigures(outlook, units) : []),
    ...(isBar ? [buoy ?? { label: "Buoy", figure: MISSING }] : []),
  ];
  const notes = compact([
    outlook && describeCurrentGap(outlook),
    outlook?.basis === "currents" &&
      hasSeas &&
      outlook.ebbs.some((ebb) => ebb.end > outlook.from && !hasSeas(ebb)) &&
      "Wave forecast: data unavailable, so the whole ebb counts.",
    isBar && !port.bar && `No Coast Guard report covers the ${barWord(port)}.`,
    isBar && buoy === null && "Buoy: data unavailable.",
    !isBar && currents && `${currents.stationName} · ${currents.source}`,
  ]);

  return (
    <Card
      role="region"
      aria-label={title}
      title={title}
      style={style}
      aside={report && `${report.source} · ${formatAgo(now - report.data.reportedAt)}`}
    >
      {restriction && <Restriction {...restriction} />}
      {!outlook && <Loading label="Loading the current" />}
      {outlook && (outlook.basis === "currents" || outlook.ebbs.length > 0) && (
        <CurrentCurve outlook={outlook} />
      )}
      <Row spread wrap style={styles.figures}>
        {figures.map((figure) => (
          <View key={figure.label} style={layout.shrink}>
            <Figure {...figure} />
          </View>
        ))}
      </Row>
      {notes.map((note) => (
        <Text key={note} variant="small" color="muted">
          {note}
        </Text>
      ))}
      {isBar && (
        <BarDetails
          port={port}
          summary={
            outlook?.basis && hasSeas
              ? describeAvoidance(outlook)
              : `When to avoid the ${barWord(port)}`
          }
          currents={currents}
          report={report?.data}
        />
      )}
    </Card>
  );
}

function Restriction({
  tone,
  lead,
  text,
}: {
  tone: keyof typeof TONES;
  lead: string;
  text: string;
}) {
  const { ink, fill } = TONES[tone];
  return (
    <View style={[styles.restriction, { backgroundColor: usePalette()[fill] }]}>
      <Text variant="small" color={ink}>
        <Text variant="smallStrong" color={ink}>{`${lead} `}</Text>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  restriction: { paddingHorizontal: 10, paddingVertical: SPACE.sm, borderRadius: RADIUS.field },
  figures: { alignItems: "flex-end" },
});
