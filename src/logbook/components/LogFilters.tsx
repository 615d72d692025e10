import { speciesChoices } from "@/logbook/looks";
import { useHomePort } from "@/preferences/ports";
import { useNow } from "@/services/useNow";
import { Button } from "@/ui/Button";
import type { Choice } from "@/ui/Chips";
import { DateTimeField } from "@/ui/DateTimeField";
import { Dialog } from "@/ui/Dialog";
import { Row } from "@/ui/Row";
import { formatDay } from "@core/format/typedTime";
import { nearestRegion } from "@core/geo/regions";
import {
  type DayRange,
  dayRangeSchema,
  formatDayRange,
  type LogFilter,
  type LogKind,
  recentRanges,
} from "@core/logbook";
import { allSpeciesIds } from "@core/species";
import { revalidateLogic, useForm } from "@tanstack/react-form";
import { useState } from "react";
import { FilterPill } from "./FilterPill";

const KINDS: Choice<LogKind>[] = [
  { value: "catches", label: "Catches" },
  { value: "observations", label: "Observations" },
  { value: "trips", label: "Trips" },
  { value: "tracks", label: "Tracks" },
];
const OTHER_DATES = "Choose dates…";

interface Props {
  filter: LogFilter;
  onChange(filter: LogFilter): void;
  /** Leaves out the Type pill, for a screen that it does not apply to. */
  hidesKind?: boolean;
}

export function LogFilters({ filter, onChange, hidesKind }: Props) {
  const [isChoosingDays, setIsChoosingDays] = useState(false);
  const port = useHomePort();
  const region = nearestRegion(port);
  const ranges = recentRanges(useNow(), port.timeZone);
  const setDays = (days?: DayRange) => onChange({ ...filter, days });
  const { days } = filter;
  const recent = ranges.find(({ first, last }) => first === days?.first && last === days.last);

  return (
    <Row wrap>
      {!hidesKind && (
        <FilterPill
          name="Type"
          anyLabel="Everything"
          choices={KINDS}
          value={filter.kind}
          onChoose={(kind) => onChange({ ...filter, kind })}
        />
      )}
      <FilterPill
        name="Species"
        anyLabel="All species"
        choices={speciesChoices(allSpeciesIds(region), region)}
        value={filter.speciesId}
        onChoose={(speciesId) => onChange({ ...filter, speciesId })}
      />
      <FilterPill
        name="Date"
        anyLabel="Any date"
        choices={[...ranges.map(({ name }) => name), OTHER_DATES].map((label) => ({
          label,
          value: label,
        }))}
        value={days && (recent?.name ?? OTHER_DATES)}
        valueLabel={days && !recent ? formatDayRange(days) : undefined}
        onChoose={(chosen) =>
          chosen === OTHER_DATES
            ? setIsChoosingDays(true)
            : setDays(ranges.find(({ name }) => name === chosen))
        }
      />
      {isChoosingDays && (
        <DayRangeDialog
          days={days ?? ranges[1]}
          onChoose={setDays}
          onClose={() => setIsChoosingDays(false)}
        />
      )}
    </Row>
  );
}

interface DayRangeProps {
  days: DayRange;
  onChoose(days: DayRange): void;
  onClose(): void;
}

function DayRangeDialog({ days, onChoose, onClose }: DayRangeProps) {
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
