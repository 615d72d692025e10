import { KINDS } from "@/saved/kinds";
import { Card } from "@/ui/Card";
import { ListRow } from "@/ui/ListRow";
import { useMarkColor } from "@/ui/markColors";
import { layout, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { formatPosition, formatRange } from "@core/format/navigation";
import { counted } from "@core/format/units";
import { formatArea, type ImportPlan } from "@core/saved";
import { keysOf } from "@core/util/collections";
import { memo } from "react";
import { View } from "react-native";
import { Sketch } from "./Sketch";

const EXAMPLES = 3;

interface Props {
  fileName: string;
  plan: ImportPlan;
  color: string;
}

/** Where a file's new marks lie, how many there are, and the first few of each kind. */
export const PlanSummary = memo(function PlanSummary({ fileName, plan, color }: Props) {
  const ink = useMarkColor(color);
  const { spots } = plan;
  const movedCount = plan.waypoints.filter(({ replaces }) => replaces).length;
  const examples = {
    waypoints: plan.waypoints.slice(0, EXAMPLES).map((one) => [one.name, formatPosition(one)]),
    zones: plan.zones.slice(0, EXAMPLES).map(({ name, polygon }) => [name, formatArea(polygon)]),
    tracks: plan.tracks
      .slice(0, EXAMPLES)
      .map(({ draft }) => [
        draft.name,
        formatRange(draft.distanceNm) + (draft.isUntimed ? ", no times" : ""),
      ]),
  };

  return (
    <Card title={fileName}>
      {spots.length > 0 && <Sketch shape="dots" points={spots} color={ink} />}
      {keysOf(examples).map(
        (kind) =>
          plan[kind].length > 0 && (
            <View key={kind}>
              <ListRow
                icon={KINDS[kind].icon}
                title={counted(plan[kind].length, KINDS[kind].noun)}
              />
              {examples[kind].map(([name, fact], index) => (
                <Row key={index} spread wrap style={{ rowGap: 0 }}>
                  <Text variant="smallStrong" numberOfLines={1} style={layout.shrink}>
                    {name}
                  </Text>
                  <Text variant="small" color="muted" style={layout.shrink}>
                    {fact}
                  </Text>
                </Row>
              ))}
            </View>
          ),
      )}
      {plan.knownCount > 0 && (
        <ListRow
          icon="check"
          color="muted"
          title={`${counted(plan.knownCount, "mark")} already saved`}
        />
      )}
      {movedCount > 0 && (
        <ListRow
          icon="swap-horizontal"
          color="muted"
          title={`Replaces ${counted(movedCount, "waypoint")} saved as east`}
        />
      )}
    </Card>
  );
});
