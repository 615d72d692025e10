import { useUnits } from "@/preferences";
import { Card, Divider } from "@/ui/Card";
import { Figure } from "@/ui/Figure";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { measure } from "@core/format/units";
import { hookUnits, OUTCOME_NAMES } from "@core/logbook";
import type { Catch } from "@core/records";

export function FishCard({ record }: { record: Catch }) {
  const units = useUnits();
  const { lengthCm, weightKg, depthM, outcome, lure } = record;
  const story = [outcome && OUTCOME_NAMES[outcome], lure].filter(Boolean).join(" · ");
  return (
    <Card>
      <Row wrap>
        <Figure label="Length" {...measure("lengthCm", lengthCm, units)} />
        <Figure label="Weight" {...measure("weightKg", weightKg, units)} />
        <Figure label="Hooked at" {...measure("depthM", depthM, hookUnits(units))} />
      </Row>
      {story !== "" && (
        <>
          <Divider />
          <Text>{story}</Text>
        </>
      )}
    </Card>
  );
}
