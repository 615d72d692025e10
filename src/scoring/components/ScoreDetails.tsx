import { useSurfaceField } from "@/ocean/layerSettings";
import { type PointOutlook, scoreAt } from "@/scoring/outlook";
import { describeBasis, headlineOf } from "@/scoring/verdict";
import { useNow } from "@/services/useNow";
import { Notice } from "@/ui/Notice";
import { layout, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { useIsCramped } from "@/ui/theme";
import { SCARCITY_NOTES, type Species } from "@core/species";
import { formatAgo, formatDayAndClock } from "@core/time";
import { StyleSheet, View } from "react-native";
import { FactorBars } from "./FactorBars";
import { MyWaterLabel } from "./MyWaterLabel";
import { ScoreRing } from "./ScoreRing";

interface Props {
  species: Species;
  outlook: PointOutlook;
  time: number;
  zone: string;
}

export function ScoreDetails({ species, outlook, time, zone }: Props) {
  const isEstimate = useSurfaceField() === "sstAnalysis" && species.habitat === "surface";
  const now = useNow();
  const isCramped = useIsCramped();
  const score = scoreAt(outlook, time);
  if (!score) {
    return (
      <Notice tone="info" lead="No score is saved for this hour.">
        Move the slider toward Now.
      </Notice>
    );
  }

  const isPartial = outlook.isPartial && score.factorsUsed < score.factorsTotal;
  const notes = [
    score.score !== null && score.solunarBonus > 0 && `Feeding period +${score.solunarBonus}`,
    isEstimate && "Temperature is a cloud-free estimate",
    species.scarcity === "rare" && SCARCITY_NOTES.rare,
    describeBasis(species),
    species.habitat === "seabed" && "Seabed type unknown",
    outlook.savedAt && `Saved ${formatAgo(now - outlook.savedAt)}`,
  ].filter(Boolean);

  return (
    <>
      <Row gap="md" style={isCramped && styles.stacked}>
        <ScoreRing summary={score} />
        <View style={!isCramped && layout.fill}>
          <Text variant="heading">{headlineOf(score, species)}</Text>
          {species.isMyWater && <MyWaterLabel />}
          {score.lowScore !== score.score && (
            <Text variant="small">
              {`${score.score} on what is known, but could be ${score.lowScore}`}
            </Text>
          )}
          <Text variant="small" color="muted" style={{ letterSpacing: -0.3 }}>
            {`${isPartial ? "Partial" : "FishScore"} · ${score.factorsUsed} of ${score.factorsTotal} factors · ${formatDayAndClock(time, zone)}`}
          </Text>
          {notes.length > 0 && (
            <Text variant="small" color="muted">
              {notes.join(" · ")}
            </Text>
          )}
        </View>
      </Row>
      {score.factors && <FactorBars factors={score.factors} summary={score} species={species} />}
    </>
  );
}

const styles = StyleSheet.create({ stacked: { flexDirection: "column", alignItems: "stretch" } });
