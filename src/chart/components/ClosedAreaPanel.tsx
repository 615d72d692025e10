import { lookOf } from "@/chart/legalLooks";
import { MapPanel } from "@/map/components/MapPanel";
import { openPanel } from "@/map/panels";
import { accountState } from "@/services/accountState";
import { useStore } from "@/services/useStore";
import { Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";
import type { ProtectedArea } from "@core/chart";
import type { LegalSubject } from "@core/chart/legalView";
import { upperFirst } from "es-toolkit/string";
import { View } from "react-native";
import { ref } from "valtio";

const selection = accountState<{ subject: LegalSubject | null }>(() => ({ subject: null }));

/** Explains a closed area, or any other legal feature on the chart, with its source and date. */
export function ClosedAreaPanel() {
  const { subject } = useStore(selection);
  if (!subject) return null;
  const { title, subtitle, meaning, caution } = explain(subject);
  const { citation, textDate, source } = subject.feature;
  const sources = { Rule: citation, "Date of this text": textDate, "Positions from": source };
  return (
    <MapPanel name={lookOf(subject).text} title={title} subtitle={subtitle}>
      <Text>{meaning}</Text>
      {Object.entries(sources).map(
        ([heading, text]) =>
          text !== undefined && (
            <View key={heading}>
              <Text variant="smallStrong">{heading}</Text>
              <Text variant="small" color="muted">
                {upperFirst(text)}
              </Text>
            </View>
          ),
      )}
      {caution !== undefined && (
        <Notice tone="caution" lead={caution}>
          Rules, seasons and depth limits change. Check the current regulations before you fish.
        </Notice>
      )}
    </MapPanel>
  );
}

export function showLegalFeature(subject: LegalSubject): void {
  selection.subject = ref({ ...subject });
  openPanel(lookOf(subject).text);
}

export function showClosedArea(feature: ProtectedArea): void {
  showLegalFeature({ kind: "area", feature });
}

function explain(subject: LegalSubject) {
  const { kind, feature } = subject;
  const title = lookOf(subject).text;
  switch (kind) {
    case "area":
      return {
        title: feature.name,
        subtitle: upperFirst(feature.kind),
        meaning: feature.rule,
        caution: "This map does not show every closed area.",
      };
    case "line":
      return {
        title,
        subtitle: feature.name,
        meaning:
          "A legal line that joins listed positions. It is not a depth contour. Seasons use it to limit bottom fishing to one side, and Blueseam does not know whether it applies today.",
        caution: "The regulation governs.",
      };
    case "border":
      return {
        title,
        subtitle: feature.name,
        meaning: `${feature.isAgreed ? "An agreed boundary." : "The US claim, which the neighbor may draw differently."} Across it, the other country’s licenses, closed areas and reporting rules apply.`,
        caution: "This is not the legal record.",
      };
    case "reef":
      return {
        title,
        meaning:
          "Rock that surveys have mapped. A reef is not a closed area. Outside one, the bottom is unknown, not soft.",
      };
  }
}
