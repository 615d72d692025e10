import { useUnits } from "@/preferences";
import { useBoat } from "@/preferences/boat";
import { Icon } from "@/ui/Icon";
import { layout } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { SPACE, TOUCH } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import type { Port } from "@core/chart";
import type { BarReport } from "@core/conditions";
import type { CurrentTable } from "@core/conditions/tides";
import { stateEbbRule } from "@core/trips/planner/limitWording";
import { compact } from "es-toolkit/array";
import { useState } from "react";
import { StyleSheet } from "react-native";

interface Props {
  port: Port;
  summary: string;
  currents?: CurrentTable;
  report?: BarReport;
}

/** The times to keep off a bar. A tap unfolds the rule, the station and the Coast Guard's own words. */
export function BarDetails({ port, summary, currents, report }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  const rule = stateEbbRule(useUnits(), useBoat()?.ebbLimitKt, port);
  const restrictions = report?.status === "restricted" && report.restrictions;
  const paragraphs = compact([
    [
      "The rule.",
      `${rule} Set your own limit under Account, Your boat. Any ebb steepens the seas.`,
    ],
    currents && [
      "The current.",
      `${currents.stationName} station, from ${currents.source}. A river in flood ebbs harder and longer than predicted.`,
    ],
    restrictions && ["The restriction.", restrictions],
    report?.conditions && ["The Coast Guard saw:", report.conditions],
  ]);
  return (
    <>
      <Touchable aria-expanded={isOpen} style={styles.summary} onPress={() => setIsOpen(!isOpen)}>
        <Text variant="smallStrong" color="caution" style={layout.fill}>
          {summary}
        </Text>
        <Icon name={isOpen ? "chevron-up" : "chevron-down"} color="muted" size={20} />
      </Touchable>
      {isOpen &&
        paragraphs.map(([lead, text]) => (
          <Text key={lead} variant="small" color="muted">
            <Text variant="smallStrong">{lead}</Text> {text}
          </Text>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: TOUCH.least,
    paddingVertical: SPACE.md,
    marginVertical: -SPACE.md,
  },
});
