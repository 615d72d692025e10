import { useNow } from "@/services/useNow";
import { useStore } from "@/services/useStore";
import { clamp } from "@core/math";
import { forecastWindow } from "@core/sampling";
import { startOfHour } from "@core/time";
import { proxy } from "valtio";

export const timelineState = proxy({
  /** A whole hour, which stays put as the clock runs on. Null follows the clock. */
  hour: null as number | null,
  isDragged: false,
  isPlaying: false,
});

/** The time that the map shows: the slider's hour, or now. */
export function useMapTime(): number {
  const hour = useStore(timelineState, (state) => state.hour);
  const now = useNow();
  if (hour === null || hour === startOfHour(now)) return now;
  const { start, end } = forecastWindow(now);
  return clamp(hour, start, startOfHour(end));
}
