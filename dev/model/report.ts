import type { SectionId } from "@core/records";
import { PLACEHOLDER, type ReportDraft } from "@core/trips/report";
import { REPORT_TASK_NAME, type ReportInput } from "@functions/reports/task";
import type { Script } from "./script";

/** In knots. */
const LIGHT_WIND = 10;
const STIFF_WIND = 18;
const WIND_SHIFT = 4;
const STRONG_CURRENT = 0.8;

type Sheet = ReturnType<typeof readSheet>;

function readSheet({ sections }: ReportInput) {
  const facts = sections.flatMap((section) => section.facts);
  const values = new Map(facts.map(({ placeholder, value }) => [placeholder, value]));
  const canSay = (text: string) => (text.match(PLACEHOLDER) ?? []).every((p) => values.has(p));
  const valueOf = (placeholder: string) => values.get(placeholder) ?? "";
  return {
    valueOf,
    /** NaN for a fact that is missing, which makes every comparison false. */
    numberOf: (placeholder: string) => parseFloat(valueOf(placeholder)),
    /** What the pattern captures from each placeholder that it matches. */
    each: (pattern: RegExp) => [...values.keys()].flatMap((p) => pattern.exec(p)?.[1] ?? []),
    /** A paragraph of the sentences whose facts are all on the sheet. */
    say: (...sentences: (string | false)[]) => sentences.filter((s) => s && canSay(s)).join(" "),
  };
}

function conditions({ say, numberOf }: Sheet): string[] {
  const [start, peak, end] = ["{wind_start}", "{wind_peak}", "{wind_end}"].map(numberOf);
  const builds = peak - start >= WIND_SHIFT;
  const eases = peak - end >= WIND_SHIFT;
  return [
    say(
      peak < LIGHT_WIND && "{day} brings light wind off {port}.",
      peak >= LIGHT_WIND && peak < STIFF_WIND && "{day} brings a moderate breeze off {port}.",
      peak >= STIFF_WIND && "{day} looks like hard going off {port}.",
      builds && "Wind starts at {wind_start} and builds to {wind_peak}.",
      !builds && peak > start && "Expect {wind_start} early, and at most {wind_peak}.",
      !(peak > start) && "Expect {wind_start}.",
      eases && "It eases to {wind_end} for the ride home.",
      "Gusts reach {gusts_peak}.",
      numberOf("{seas_peak}") > numberOf("{seas_start}")
        ? "Seas grow from {seas_start} to {seas_peak}."
        : "Seas run {seas_start}.",
      "The swell is {swell_start}.",
    ),
    say(
      "The water near {grounds} reads {surface}.",
      !say("{grounds}") && "The water at your stops reads {surface}.",
      "For comparison, {buoy} measured {buoy_readings}.",
    ),
    say(
      "The tide is {tide_out} on the way out and {tide_home} on the way in.",
      "High water is {high_tides}.",
      "Low water is {low_tides}.",
    ),
    say(
      "First light is at {first_light} and the sun sets at {sunset}.",
      "Major feeding runs {major_feeding}.",
      "Minor feeding runs {minor_feeding}.",
    ),
  ];
}

function waterStructure({ say, each, numberOf }: Sheet): string[] {
  return [
    say(
      "Surface temperature runs {surface_route} along the route.",
      ...each(/^\{(\w+)_fit\}$/).map(
        (fish) =>
          say(`At ${fish} depth it is {${fish}_temperature}, {${fish}_fit}.`) ||
          `At the stops it is {${fish}_fit}.`,
      ),
      "The nearest temperature break lies {break}, and bait tends to gather along it.",
      "No temperature break shows within {no_break} of a stop.",
    ),
    say(
      "Chlorophyll of {chlorophyll} points to {water_color} water.",
      "Salinity is {salinity}.",
      "The current runs up to {current}.",
      numberOf("{current}") >= STRONG_CURRENT && "Allow for it when you set your gear.",
    ),
    say("By the height of the sea, {eddy}. Bait gathers along an eddy's edge."),
    say("The stops lie in {depth}.", "The bottom changes by {relief}."),
  ];
}

function whereToWork({ say, each, valueOf }: Sheet): string[] {
  const bullets = each(/^\{(stop\d)\}$/).map((stop) =>
    say(
      `- {${stop}}.`,
      `Move {${stop}_hop}.`,
      `Arrive about {${stop}_arrival}, with {${stop}_score}.`,
      valueOf(`{${stop}_method}`) === "troll"
        ? `Troll in {${stop}_surface} water over {${stop}_depth}.`
        : say(`Drift in {${stop}_depth}.`, `The current sets {${stop}_current}.`),
    ),
  );
  return [
    say(
      "Start {first_stop} of the entrance.",
      "{stop1_reason}",
      "Take the stops in order, but do not leave biting fish.",
    ),
    bullets.join("\n"),
  ];
}

function safety({ say }: Sheet): string[] {
  return [
    say(
      "The worst of the run out is {worst_out}.",
      "Coming home, expect {worst_home}.",
      "It is {run_home} from the farthest stop to the dock.",
      "The day burns about {fuel}, before your reserve.",
    ),
    say(
      "On {bar}, the Coast Guard reported {bar_report}.",
      "Check the latest forecast on VHF before you go, and leave a float plan ashore.",
    ),
  ];
}

const WRITERS: Record<SectionId, (sheet: Sheet) => string[]> = {
  conditions,
  waterStructure,
  whereToWork,
  safety,
};

export const reportScript: Script<ReportInput, ReportDraft> = {
  task: REPORT_TASK_NAME,
  answer(input) {
    const write = (id: SectionId) => WRITERS[id](readSheet(input)).filter(Boolean).join("\n\n");
    return Object.fromEntries(input.sections.map(({ id }) => [id, write(id)]));
  },
};
