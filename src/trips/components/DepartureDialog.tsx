import { useNow } from "@/services/useNow";
import { Divider } from "@/ui/Card";
import { Chips } from "@/ui/Chips";
import { Dialog } from "@/ui/Dialog";
import type { Port } from "@core/chart";
import { formatClock, hoursIn, localDay, localTime } from "@core/time";
import { earliestDeparture, forecastDays, usableLight } from "@core/trips/planner";
import { useState } from "react";

interface Props {
  port: Port;
  value: number;
  onChoose(departure: number): void;
  onClose(): void;
}

export function DepartureDialog({ port, value, onChoose, onClose }: Props) {
  const zone = port.timeZone;
  const now = useNow();
  const [day, setDay] = useState(localDay(Math.max(value, now), zone).start);

  const days = forecastDays(port, now).map((midnight) => ({
    value: midnight,
    label: midnight <= now ? "Today" : localTime(midnight, zone).toFormat("ccc"),
  }));

  const light = usableLight(port, day);
  const earliest = earliestDeparture(port, day, now);
  const hours = hoursIn({ start: Math.max(now, day), end: localDay(day, zone).end - 1 })
    .filter((hour) => hour !== earliest)
    .map((hour) => ({ value: hour, label: formatClock(hour, zone) }));
  const soonest = now > light.start ? "Now" : `First light, ${formatClock(earliest, zone)}`;

  function choose(departure: number) {
    onClose();
    onChoose(departure);
  }

  return (
    <Dialog title="Departure" onClose={onClose}>
      <Chips label="Day" choices={days} value={day} onChange={setDay} />
      <Divider />
      <Chips
        label="Time"
        choices={[{ value: earliest, label: soonest }, ...hours]}
        value={value}
        onChange={choose}
      />
    </Dialog>
  );
}
