import { GROUNDS } from "../../../chart";
import { compassPoint, formatRange } from "../../../format/navigation";
import { bearingTo, distanceNm, type LatLon } from "../../../geo";
import type { Stop } from "../../../records";
import { MY_WATER, resolveSpecies } from "../../../species";
import { formatClock, localTime } from "../../../time";
import { formatTripTime, speciesList, tripDaylight } from "../../planner";
import { scoreSite } from "../../planner/surroundings";
import { atStops, type Evidence } from "../evidence";
import { amount, figures, type Finding, gap, quotedFact, title, unbroken, words } from "../facts";
import { describeCurrent, describeSurface } from "./water";

/** Describes the way to a point, as in "43 nm WSW". */
function offset(from: LatLon, to: LatLon): string {
  return `${unbroken(formatRange(distanceNm(from, to)))} ${compassPoint(bearingTo(from, to))}`;
}

export function tripFindings({ trip, port, region }: Evidence): Finding[] {
  const { destinationName: name, departure, runHome, stops } = trip;
  const isUsersName = name !== null && !GROUNDS.some((ground) => ground.name === name);
  const day = localTime(tripDaylight(port, departure).start, port.timeZone);
  return [
    ...words("port", "The port", port.name),
    ...words("species", "The target species", speciesList(trip.speciesIds, region).toLowerCase()),
    ...words("day", "The day of the trip", day.toFormat("cccc")),
    ...words(
      "grounds",
      "The name of a place near the stops",
      isUsersName ? quotedFact(name) : name,
    ),
    ...figures("first_stop", "The first stop, from the entrance", offset(port.entrance, stops[0])),
    ...figures("departure", "Leaving the dock", formatClock(departure, port.timeZone)),
    ...figures("return", "Due back at the dock", formatTripTime(trip, runHome.end)),
  ];
}

/** Describes a stop's score. It is the low end, so where a factor is missing it reads "at least". */
function describeScore(evidence: Evidence, stop: Stop): string | null {
  if (stop.score === null) return null;
  const species = resolveSpecies(stop.speciesId, evidence);
  const site = { water: evidence, species, point: stop, time: stop.arrival };
  const qualifier = scoreSite(site, "none").knownShare < 1 ? "at least " : "";
  const label = stop.isMyWater ? ` (${MY_WATER})` : "";
  return `a FishScore of ${qualifier}${stop.score} for ${species.name.toLowerCase()}${label}`;
}

export function stopFindings(evidence: Evidence): Finding[] {
  const { trip, surface, units } = evidence;
  const temperatures = atStops(evidence, surface);
  const depths = atStops(evidence, "depth");
  return trip.stops.flatMap((stop, index) => {
    const id = `stop${index + 1}`;
    const { method } = resolveSpecies(stop.speciesId, evidence);
    const hop = index > 0 ? offset(trip.stops[index - 1], stop) : null;
    const score = describeScore(evidence, stop);
    const temperature = describeSurface(evidence, [temperatures[index]]);
    return [
      ...title(
        id,
        "The stop's title",
        `Stop ${index + 1}: ${stop.isOwn ? quotedFact(stop.label) : stop.label}`,
      ),
      ...words(`${id}_reason`, "Why it was chosen, in whole sentences", stop.reason),
      ...words(`${id}_method`, "How to fish it, as a verb", method),
      ...figures(`${id}_score`, "Its score out of 100 when the trip was planned", score),
      ...(score === null ? gap(`FishScore at stop ${index + 1}`) : []),
      ...figures(`${id}_arrival`, "Arrival", formatTripTime(trip, stop.arrival)),
      ...figures(`${id}_hop`, "Where it lies from the stop before", hop),
      ...figures(`${id}_depth`, "Depth", amount("depthM", depths[index], units)),
      ...figures(`${id}_surface`, "Surface temperature", temperature),
      ...figures(`${id}_current`, "Surface current on arrival", describeCurrent(evidence, stop)),
    ];
  });
}
