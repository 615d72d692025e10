import { Button } from "@/ui/Button";
import { DateTimeField } from "@/ui/DateTimeField";
import { Dialog } from "@/ui/Dialog";
import { formatDay } from "@core/format/typedTime";
import { type DayRange, dayRangeSchema } from "@core/logbook";
import { revalidateLogic, useForm } from "@tanstack/react-form";

interface Props {
  days: DayRange;
  onChoose(days: DayRange): void;
  onClose(): void;
}

export function DayRangeDialog({ days, onChoose, onClose }: Props) {
  const form = useForm({
    defaultValues: { first: formatDay(days.first), last: formatDay(days.last) },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: dayRangeSchema },
    onSubmit({ value }) {
      onClose();
      onChoose(dayRangeSchema.parse(value));
    },
  });
  return (
    <Dialog title="Choose dates" onClose={onClose}>
      <form.Field name="first">
        {(field) => <DateTimeField field={field} mode="date" label="From" />}
      </form.Field>
      <form.Field name="last">
        {(field) => <DateTimeField field={field} mode="date" label="To" />}
      </form.Field>
      <Button label="Show these days" onPress={() => void form.handleSubmit()} />
    </Dialog>
  );
}
