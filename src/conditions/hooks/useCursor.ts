import { useNow } from "@/services/useNow";
import { localTime, type Span, spanContains } from "@core/time";
import { clamp } from "@core/util/math";
import { useState } from "react";

const USUAL_DEPARTURE_HOUR = 6;

/**
 * The cursor of a day's chart. Until it is moved it is at the present or, on a later day, at 06:00.
 */
export function useCursor(day: Span, zone: string, stepMs: number) {
  const [moved, setMoved] = useState(-Infinity);
  const present = Math.floor(useNow() / stepMs) * stepMs;
  const morning = localTime(day.start, zone).set({ hour: USUAL_DEPARTURE_HOUR }).toMillis();
  return {
    time: [moved, present].find((time) => spanContains(day, time)) ?? morning,
    stepMs,
    moveTo: (time: number) =>
      setMoved(clamp(Math.round(time / stepMs) * stepMs, day.start, day.end - stepMs)),
  };
}
