import { chooseEbbSide } from "@/returnClock/corrections";
import { Card } from "@/ui/Card";
import { ChoiceList } from "@/ui/ChoiceList";
import { Text } from "@/ui/Text";
import { ebbSideSchema } from "@core/records/tripTiming";
import { formatSpan } from "@core/time";
import { describeWayHome, findWaysAroundEbb, type ReturnClock } from "@core/trips/returnClock";

const TITLE = "Ebb to avoid";

/** The choice of coming home before or after an ebb that cuts the day. */
export function EbbSideCard({ clock }: { clock: ReturnClock }) {
  const ways = findWaysAroundEbb(clock);
  if (!ways) return null;
  const avoid = formatSpan(ways.avoid, clock.inputs.harbor.port.timeZone);
  return (
    <Card role="region" aria-label={TITLE} title={TITLE} aside={avoid}>
      <ChoiceList
        title="When to come home"
        value={ways.side}
        choices={ebbSideSchema.options.map((side) => ({
          value: side,
          label: `In ${side} the ebb`,
          detail: describeWayHome(clock, ways[side]),
        }))}
        onChoose={(side) => void chooseEbbSide(ways, side)}
      />
      {ways.side === "after" && ways.after.limit === "ebbEnd" && (
        <Text variant="small" color="caution">
          You will be in after dark. Tell whoever has your float plan, or they may report you
          overdue.
        </Text>
      )}
    </Card>
  );
}
