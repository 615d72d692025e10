import { useNow } from "@/services/useNow";
import { localTime, type Span } from "@core/time";
import { clamp } from "@core/util/math";
import { useState } from "react";

const USUAL_DEPARTURE_HOUR = 6;

/** A time on a day's chart. Until it is moved it rests at the present, or on a later day's morning. */
export function useCursor(day: Span, zone: string, stepMs: number) {
  const [moved, setMoved] = useState(-Infinity);
  const present = Math.floor(useNow() / stepMs) * stepMs;
  const morning = localTime(day.start, zone).set({ hour: USUAL_DEPARTURE_HOUR }).toMillis();
  return {
    time: [moved, present].find((time) => time >= day.start && time < day.end) ?? morning,
    stepMs,
    moveTo: (time: number) =>
      setMoved(clamp(Math.round(time / stepMs) * stepMs, day.start, day.end - stepMs)),
  };
}
