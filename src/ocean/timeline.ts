import { useViewport } from "@/map/camera";
import { useHomePort } from "@/preferences/ports";
import { accountState } from "@/services/accountState";
import { nowState, useNow } from "@/services/useNow";
import { useStore } from "@/services/useStore";
import { timeZoneAt } from "@core/chart";
import { centerOf } from "@core/geo";
import type { LayerId } from "@core/ocean/layers";
import { FORECAST_HOURS, PAST_HOURS } from "@core/ocean/sampling";
import { HOUR_MS, startOfHour } from "@core/time";
import { clamp } from "@core/util/math";
import { useMemo } from "react";

/** One satellite pass of a layer. */
export interface PassChoice {
  layerId: LayerId;
  time: number;
}

export const timelineState = accountState(() => ({
  /** The hour chosen on the time slider, which stays fixed as time passes. Null means Now. */
  hour: null as number | null,
  /**
   * Whether that hour was in the future when chosen. If so, the slider stays at Now once the hour
   * passes.
   */
  wasAhead: false,
  isDragged: false,
  isPlaying: false,
  /** The single pass to show. Null shows the newest value of each cell. */
  pass: null as PassChoice | null,
}));

/** The slider's position, in hours from the current hour. */
export function useHoursAhead(): number {
  const hour = useStore(timelineState, (state) => state.hour);
  const earliest = useStore(timelineState, (state) => (state.wasAhead ? 0 : -PAST_HOURS));
  const thisHour = startOfHour(useNow());
  return hour === null ? 0 : clamp((hour - thisHour) / HOUR_MS, earliest, FORECAST_HOURS);
}

/** The time that the map shows: the slider's hour, or now. */
export function useMapTime(): number {
  const hoursAhead = useHoursAhead();
  const now = useNow();
  return hoursAhead === 0 ? now : startOfHour(now) + hoursAhead * HOUR_MS;
}

export function showHoursAhead(hours: number): void {
  timelineState.hour = hours === 0 ? null : startOfHour(nowState.now) + hours * HOUR_MS;
  timelineState.wasAhead = hours > 0;
}

export function setPlaying(isPlaying: boolean): void {
  timelineState.isPlaying = isPlaying;
}

export function returnToNow(): void {
  setPlaying(false);
  showHoursAhead(0);
}

export function setDragged(isDragged: boolean): void {
  timelineState.isDragged = isDragged;
  setPlaying(false);
}

export function showPass(pass: PassChoice | null): void {
  timelineState.pass = pass;
}

/** The time zone at the middle of the map. */
export function useMapZone(): string {
  const bounds = useViewport()?.bounds;
  const { timeZone } = useHomePort();
  return useMemo(() => (bounds ? timeZoneAt(centerOf(bounds)) : timeZone), [bounds, timeZone]);
}
