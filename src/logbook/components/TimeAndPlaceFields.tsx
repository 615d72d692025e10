import { PositionField } from "@/chart/components/PositionField";
import { useRecentFix } from "@/map/position";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { DateTimeField } from "@/ui/DateTimeField";
import { FieldRow, type TextBinding } from "@/ui/FormField";
import { formatPosition } from "@core/format/navigation";

type Props = Record<"day" | "clock" | "position", TextBinding>;

export function TimeAndPlaceFields({ day, clock, position }: Props) {
  const fix = useRecentFix();
  return (
    <Card title="Time and place" aside="Local time">
      <FieldRow>
        <DateTimeField field={day} mode="date" label="Date" />
        <DateTimeField field={clock} mode="time" label="Time" />
      </FieldRow>
      <PositionField field={position} />
      {fix && (
        <Button
          kind="plain"
          icon="crosshairs-gps"
          label="Use my position"
          onPress={() => position.handleChange(formatPosition(fix))}
        />
      )}
    </Card>
  );
}
