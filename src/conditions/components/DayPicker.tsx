import type { Day } from "@/conditions/place";
import { IconButton } from "@/ui/Button";
import { Chips } from "@/ui/Chips";
import { ChoiceDialog } from "@/ui/ChoiceDialog";
import { moonPhase } from "@core/conditions/almanac";
import { localTime } from "@core/time";
import { uniq } from "es-toolkit/array";
import { useState } from "react";

const CHIP_DAYS = 4;

interface Props {
  /** The days to choose from, starting today. */
  days: readonly Day[];
  day: Day;
  zone: string;
  onChoose(date: string): void;
}

/** A chip for each day that has a forecast. A later day, once chosen, replaces the last chip. */
export function DayChips({ days, day, zone, onChoose }: Props) {
  const isLater = days.indexOf(day) >= CHIP_DAYS;
  const shown = uniq([...days.slice(0, isLater ? CHIP_DAYS - 1 : CHIP_DAYS), day]);
  const choices = shown.map(({ date, start }, index) => {
    const format = isLater && date === day.date ? "LLL d" : "ccc";
    return { value: date, label: index === 0 ? "Today" : localTime(start, zone).toFormat(format) };
  });
  return <Chips label="Day" choices={choices} value={day.date} onChange={onChoose} />;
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
