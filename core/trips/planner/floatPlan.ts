import type { Port } from "../../chart";
import { formatPosition, formatRangeAndBearing } from "../../format/navigation";
import { counted, formatMeasure, type Units } from "../../format/units";
import type { Boat } from "../../records/boat";
import type { FloatPlanDetails } from "../../records/floatPlan";
import type { TripPlan } from "../../records/trip";
import { formatClock, formatDate, HOUR_MS, localTime } from "../../time";
import { knownPort } from "./request";
import { formatTripTime, tripTitle } from "./wording";

const OVERDUE_AFTER_MS = 2 * HOUR_MS;

const RESCUE_CALLS: Record<Port["country"], string> = {
  US: "call 911, ask for the Coast Guard",
  CA: "call the rescue center in Victoria at 1-800-567-5111 (or 911)",
  // Whoever holds the plan may be north of the border, where neither Mexican number leads there.
  MX: "call the Mexican Navy at 800 627 4621 or 911 (from outside Mexico, the US Coast Guard at +1 510 437 3701)",
};

/** The float plan: a text for someone ashore, who raises the alarm if the boat is overdue. */
export function floatPlan(
  plan: TripPlan,
  boat: Boat | null,
  details: FloatPlanDetails,
  units: Units,
): string {
  const port = knownPort(plan.originPortId);
  const zone = port.timeZone;
  const when = (time: number) =>
    `${formatClock(time, zone)} ${localTime(time, zone).offsetNameShort}, ${formatDate(time, zone)}`;
  const aboard = details.people.filter(({ isAboard }) => isAboard);
  const vessel = boat ? [boat.name, formatMeasure("boatLengthM", boat.lengthM, units)] : [];

  const sections = [
    [`Float plan: ${tripTitle(plan)}`],
    [
      `Leaving ${port.name}, ${port.state}: ${when(plan.departure)}`,
      `Due back: ${when(plan.runHome.end)}`,
    ],
    [
      `If you have not heard from me by ${when(plan.runHome.end + OVERDUE_AFTER_MS)}, ${RESCUE_CALLS[port.country]} and read them this plan.`,
    ],
    aboard.length === 0
      ? []
      : [
          `${counted(aboard.length, "person", "people")} aboard:`,
          ...aboard.map(({ name, phone, note }) => `- ${joinGiven([name, phone, note])}`),
        ],
    [
      ...entry("Boat", ...vessel, details.boatDescription),
      ...entry("Registration", details.registration),
      ...entry("Radio", details.radio),
      ...entry("MMSI", details.mmsi),
      ...entry("Beacon", details.beacon),
      ...entry("Survival gear", details.survivalGear),
    ],
    [
      ...entry("Tow vehicle", details.vehicle),
      ...entry("License plates", details.licensePlates),
      ...entry("Parked at", details.parkedAt),
    ],
    [
      "Planned stops:",
      ...plan.stops.map(
        (stop, index) =>
          `${index + 1}. ${formatPosition(stop)} at about ${formatTripTime(plan, stop.arrival)} (${formatRangeAndBearing(port, stop)} from ${port.name})`,
      ),
    ],
  ];
  return sections.flatMap((lines) => lines.join("\n") || []).join("\n\n");
}

const joinGiven = (parts: readonly string[]) => parts.filter(Boolean).join(", ");

/** A labelled line, or none if nothing was entered. A blank never reads as "no beacon". */
function entry(label: string, ...parts: string[]): string[] {
  return parts.some(Boolean) ? [`${label}: ${joinGiven(parts)}`] : [];
}

/** What rescuers ask for first and the plan does not say. Not every boat has a beacon or a trailer. */
export function floatPlanOmissions(details: FloatPlanDetails): string[] {
  const aboard = details.people.filter(({ isAboard }) => isAboard);
  const given = {
    "who is aboard": aboard.length > 0,
    "a phone number": aboard.some(({ phone }) => phone),
    "what the boat looks like": details.boatDescription,
    "the registration": details.registration,
    "the radio": details.radio || details.mmsi,
  };
  return Object.entries(given).flatMap(([subject, isGiven]) => (isGiven ? [] : subject));
}
