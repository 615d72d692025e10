import { minBy, uniq } from "es-toolkit/array";
import { compassPoint } from "../../../format/navigation";
import type { Quantity } from "../../../format/units";
import { describeEddyFix, fixByEddy } from "../../../ocean/eddies";
import { NO_BREAK_NEAR_KM } from "../../../ocean/layers";
import { waterColorOf } from "../../../ocean/waterColors";
import type { Stop } from "../../../records";
import { factorFields } from "../../../scoring/fishScore";
import { resolveSpecies, type Species } from "../../../species";
import { listOf } from "../../planner";
import { seabedShapeAt } from "../../planner/surroundings";
import { pointsAlong } from "../../routing";
import { atStops, type Evidence } from "../evidence";
import {
  amount,
  detailed,
  figures,
  type Finding,
  gap,
  phrase,
  spread,
  unbroken,
  words,
} from "../facts";

const ROUTE_STEP_NM = 2;

type Values = readonly (number | null)[];

const known = (values: Values) => values.filter((value) => value !== null).sort((a, b) => a - b);

function gapsAtStops(subject: string, values: Values): Finding[] {
  const numbers = values.flatMap((value, index) => (value === null ? String(index + 1) : []));
  if (numbers.length === 0) return [];
  if (numbers.length === values.length) return gap(subject);
  return gap(`${subject} at ${numbers.length > 1 ? "stops" : "stop"} ${listOf(numbers, "and")}`);
}

/**
 * Describes the surface temperature. The cloud-free analysis is called an estimate wherever it is
 * cited.
 */
export function describeSurface({ surface, units }: Evidence, values: Values): string | null {
  return detailed(spread("temperatureC", values, units), surface === "sst" ? null : "(estimated)");
}

export function describeCurrent({ sampler, units }: Evidence, stop: Stop): string | null {
  const knots = sampler.sample("currentSpeed", stop, stop.arrival).value;
  const set = sampler.sample("currentDirection", stop, stop.arrival).value;
  if (set === null) return null;
  return phrase`${amount("currentKt", knots, units)} toward the ${compassPoint(set)}`;
}

export function surfaceFindings(evidence: Evidence): Finding[] {
  const { trip, sampler, surface } = evidence;
  const stops = atStops(evidence, surface);
  const route = pointsAlong(trip.route, ROUTE_STEP_NM).map(
    (point) => sampler.sample(surface, point, trip.departure).value,
  );
  return [
    ...figures("surface", "Surface temperature at the stops", describeSurface(evidence, stops)),
    ...figures(
      "surface_route",
      "Surface temperature along the whole route",
      describeSurface(evidence, [...route, ...stops]),
    ),
    ...gapsAtStops("Sea temperature", stops),
  ];
}

export function waterFindings(evidence: Evidence): Finding[] {
  const across = (name: string, subject: string, quantity: Quantity, values: Values) => [
    ...figures(name, `${subject} at the stops`, spread(quantity, values, evidence.units)),
    ...gapsAtStops(subject, values),
  ];
  const chlorophyll = atStops(evidence, "chlorophyll");
  const colors = uniq(known(chlorophyll).map(waterColorOf));
  return [
    ...evidence.trip.speciesIds.flatMap((id) =>
      habitatFindings(evidence, resolveSpecies(id, evidence)),
    ),
    ...breakFindings(evidence),
    ...across("chlorophyll", "Chlorophyll", "chlorophyll", chlorophyll),
    ...words("water_color", "The color that this chlorophyll suggests", colors.join(" to ")),
    ...across("clarity", "Water clarity", "clarity", atStops(evidence, "clarity")),
    ...across("salinity", "Salinity", "salinity", atStops(evidence, "salinity")),
    ...currentFindings(evidence),
    ...eddyFindings(evidence),
    ...across("depth", "Depth", "depthM", atStops(evidence, "depth")),
    ...reliefFindings(evidence),
  ];
}

/** The findings on the temperature where a species swims. The surface never stands in for it. */
function habitatFindings({ trip, sampler, surface, units }: Evidence, species: Species): Finding[] {
  const { id, habitat, prefTempMinC, prefTempMaxC } = species;
  const name = species.name.toLowerCase();
  const values = trip.stops.map((stop) => {
    const { temperature } = factorFields(species, surface, stop.depthM);
    return sampler.sample(temperature, stop, stop.arrival).value;
  });
  const sideOf = (celsius: number) =>
    celsius < prefTempMinC ? "below" : celsius > prefTempMaxC ? "above" : "within";
  const sides = uniq(known(values).map(sideOf));
  const parts = sides.map((side) => (sides.length > 1 ? `partly ${side}` : side));
  const band = species.isMyWater ? `your own range for ${name}` : `the range that ${name} favor`;
  const fit = words(
    `${id}_fit`,
    `How the temperature suits ${name}, which live at the ${habitat}`,
    phrase`${listOf(parts, "and")} ${band}`,
  );
  if (habitat === "surface") return fit;
  const subject = `Temperature at ${name} depth`;
  return [
    ...figures(`${id}_temperature`, subject, spread("temperatureC", values, units)),
    ...fit,
    ...gapsAtStops(subject, values),
  ];
}

/**
 * The findings on temperature breaks. "No break near" is a finding, and "too cloudy to tell" is a
 * gap.
 */
function breakFindings(evidence: Evidence): Finding[] {
  const distances = atStops(evidence, "breakDistance");
  const gaps = gapsAtStops("Temperature breaks", distances);
  const [nearest = NO_BREAK_NEAR_KM] = known(distances);
  const reach = amount("shortDistanceKm", nearest, evidence.units);
  if (nearest < NO_BREAK_NEAR_KM) {
    const stop = `stop ${distances.indexOf(nearest) + 1}`;
    const where = nearest === 0 ? `right at ${stop}` : `${reach} from ${stop}`;
    return [...figures("break", "Where the nearest temperature break lies", where), ...gaps];
  }
  if (gaps.length > 0) return gaps;
  return figures("no_break", "No stop has a temperature break within this distance", reach);
}

function currentFindings(evidence: Evidence): Finding[] {
  const speeds = atStops(evidence, "currentSpeed");
  const swiftest = evidence.trip.stops[speeds.indexOf(Math.max(...known(speeds)))];
  const current = swiftest && describeCurrent(evidence, swiftest);
  return [
    ...figures("current", "The strongest surface current at any stop", current),
    ...gapsAtStops("Currents", speeds),
  ];
}

/** The findings on sea-surface height, which matters only to fish of the open water. */
function eddyFindings(evidence: Evidence): Finding[] {
  const { trip, eddies, units } = evidence;
  if (trip.speciesIds.every((id) => resolveSpecies(id, evidence).habitat === "seabed")) return [];
  const heights = atStops(evidence, "seaHeight");
  const fixes = trip.stops.flatMap((stop, index) => {
    const fix = fixByEddy(eddies, stop);
    return fix ? { ...fix, stop: `stop ${index + 1}` } : [];
  });
  const nearest = minBy(fixes, ({ outsideNm }) => Math.abs(outsideNm));
  return [
    ...figures(
      "sea_height",
      "How far the sea's level at the first stop is from its long-term mean. Not a wave height",
      amount("seaHeightM", heights[0], units),
    ),
    ...words(
      "eddy",
      "Where the stop nearest to an eddy's edge lies, as a whole clause",
      nearest && `${nearest.stop} lies ${unbroken(describeEddyFix(nearest))}`,
    ),
    ...gapsAtStops("Sea-surface height", heights),
  ];
}

function reliefFindings(evidence: Evidence): Finding[] {
  const spreads = evidence.trip.stops.map((point) => {
    const species = resolveSpecies(point.speciesId, evidence);
    return seabedShapeAt({ water: evidence, species, point, time: point.arrival })?.spreadM ?? 0;
  });
  const most = Math.max(...spreads);
  if (most === 0) return [];
  return figures(
    "relief",
    "The most that the depth changes around any stop",
    `${amount("depthM", most, evidence.units)} within half a mile of stop ${spreads.indexOf(most) + 1}`,
  );
}
