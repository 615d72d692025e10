import type { Day } from "@/conditions/place";
import { IconButton } from "@/ui/Button";
import { ChoiceDialog } from "@/ui/ChoiceDialog";
import { moonPhase } from "@core/conditions/almanac";
import { localTime } from "@core/time";
import { useState } from "react";

interface Props {
  /** The days to choose from, starting today. */
  days: readonly Day[];
  day: Day;
  zone: string;
  onChoose(date: string): void;
}

export function CalendarButton({ days, day, zone, onChoose }: Props) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        kind="soft"
        label="Choose a date"
        icon="calendar-month-outline"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ChoiceDialog
          title="Choose a date"
          choices={days.map((choice) => ({
            value: choice.date,
            label: localTime(choice.start, zone).toFormat("cccc, LLL d"),
            detail: moonPhase(choice).name,
          }))}
          value={day.date}
          onChoose={onChoose}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
