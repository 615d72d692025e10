import { useRecentFix } from "@/map/position";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { DateTimeField } from "@/ui/DateTimeField";
import { FieldRow, FormField, type TextBinding } from "@/ui/FormField";
import { Notice } from "@/ui/Notice";
import { formatPosition } from "@core/navigationText";

type Field = TextBinding & { state: { meta: { isDefaultValue: boolean } } };

export function TimeAndPlaceFields({
  day,
  clock,
  position,
}: Record<"day" | "clock" | "position", Field>) {
  const fix = useRecentFix();
  const isChanged = [day, clock, position].some(({ state }) => !state.meta.isDefaultValue);
  return (
    <Card title="Time and place" aside="Local time">
      <FieldRow>
        <DateTimeField field={day} mode="date" label="Date" />
        <DateTimeField field={clock} mode="time" label="Time" />
      </FieldRow>
      <FormField
        field={position}
        label="Position"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {fix && (
        <Button
          kind="plain"
          icon="crosshairs-gps"
          label="Use my position"
          onPress={() => position.handleChange(formatPosition(fix))}
        />
      )}
      {isChanged && (
        <Notice tone="caution" lead="The conditions will be replaced">
          with those of the new time and place. More than seven days back, most will be blank.
        </Notice>
      )}
    </Card>
  );
}
