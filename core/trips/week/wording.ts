import type { Units } from "../../format/units";
import { LAYERS } from "../../ocean/layers";
import { HOUR_MS, type Span } from "../../time";
import { describeWeather, listOf } from "../planner/wording";
import type { WeekDay } from "./days";

/** Why a day has no hours on the grounds. */
export const NO_WINDOW_REASONS = {
  rough: "Past your limits",
  short: "No time to fish",
  gap: "No forecast",
  over: "No daylight left",
};

/** A window's length in whole hours, rounded down, as "7 h". */
export function formatWindow({ start, end }: Span): string {
  return `${Math.floor((end - start) / HOUR_MS)} h`;
}

/** A day in one line: "7 h on the grounds: wind 9 kt gusting 12, seas 4 ft at 10 s". */
export function describeWeekDay(day: WeekDay, units: Units): string {
  const { verdict, fishing, windiest, roughest, gaps } = day;
  if (verdict === "over") return NO_WINDOW_REASONS.over;
  if (verdict === "gap") {
    const names = gaps.map((id, index) =>
      index ? LAYERS[id].name.toLowerCase() : LAYERS[id].name,
    );
    return `${listOf(names, "and")}: data unavailable`;
  }
  const worst = {
    time: day.start,
    windSpeed: windiest?.windSpeed ?? null,
    gust: windiest?.gust ?? null,
    waveHeight: roughest?.waveHeight ?? null,
    wavePeriod: roughest?.wavePeriod ?? null,
  };
  const lead =
    verdict === "window" ? `${formatWindow(fishing!)} on the grounds` : NO_WINDOW_REASONS[verdict];
  return `${lead}: ${describeWeather(worst, units)}`;
}
