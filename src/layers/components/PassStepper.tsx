import { usePasses } from "@/layers/hooks/usePasses";
import { showPass, useMapZone } from "@/ocean/timeline";
import { useNow } from "@/services/useNow";
import { formatAge, formatDayAndClock } from "@core/time";
import { Stepper } from "./Stepper";

/** Steps back from the newest value of each cell through the single passes of the last 72 h. */
export function PassStepper() {
  const { passTimes, passTime } = usePasses();
  const zone = useMapZone();
  const now = useNow();
  const count = passTimes.length;
  const place = passTime === undefined ? count : passTimes.indexOf(passTime);
  const words =
    passTime === undefined
      ? { value: "Newest data", caption: `${count} ${count === 1 ? "pass" : "passes"} in 72 h` }
      : {
          value: `${formatDayAndClock(passTime, zone)} pass`,
          caption: `${formatAge(now - passTime)} old`,
        };
  return (
    <Stepper
      {...words}
      down={{
        label: "Earlier pass",
        icon: "chevron-left",
        disabled: place === 0,
        onPress: () => showPass(passTimes[place - 1]),
      }}
      up={{
        label: "Later pass",
        icon: "chevron-right",
        disabled: place === count,
        onPress: () => showPass(passTimes[place + 1] ?? null),
      }}
    />
  );
}
