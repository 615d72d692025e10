import type { Chat } from "@core/api/trips";
import { describeLineLimit, lineLimitSchema } from "@core/chart";
import type { SpeciesId } from "@core/species";
import { instantSchema, localTime } from "@core/time";
import {
  closerThan,
  exampleRequest,
  fartherThan,
  knownPort,
  matchPort,
  MAX_TRIP_SPECIES,
  nextFirstLight,
  placeName,
  type TripRequest,
  withinRange,
  withoutLimits,
  withPort,
} from "@core/trips/planner";
import { askModel } from "@functions/model/ask";
import { compact } from "es-toolkit/array";
import type { Model } from "../model/ask";
import { changeDeparture } from "./departure";
import { type Intent, type IntentInput, READ_INTENT } from "./intent";
import { askWhichPort, changePlace, type Understanding, type WaypointLoader } from "./locate";
import { say } from "./replies";
import { resolveQuestion } from "./resolveQuestion";
import { askWhichSpecies, speciesMeant } from "./targets";

type Unclear = NonNullable<Intent["unclear"]>;

const WHEN_UNCLEAR: Record<Exclude<Unclear, "species" | "topic">, string> = {
  port: "Which port are you leaving from?",
  place: "Where do you want to fish? Name a ground, one of your waypoints or a position.",
  departure: "What day and time do you want to leave?",
  line: "Which fathom line, and which side of it? Say something like “inside the 40 fathom line”.",
  safety:
    "Whether to go is your call as skipper. Each plan lists the cautions that I know of. Check the official forecast and the bar report too.",
  question:
    "I can’t answer that. I can tell you which day is best, the ebb, the tide and the bar report, why I chose the stops, a trip’s times, distance and fuel, and how another port compares.",
};

function askAbout(part: Unclear, request: TripRequest): Understanding {
  if (part === "species") return { request, reply: askWhichSpecies(request) };
  const text =
    part === "topic"
      ? `I plan fishing trips. Tell me where and for what, such as “${exampleRequest(request.portId)}”.`
      : WHEN_UNCLEAR[part];
  return { request, reply: say(text) };
}

interface Listener {
  model: Model;
  now: number;
  loadWaypoints: WaypointLoader;
}

/** Has the model read a message, and works out what it asks or changes. */
export async function understand(chat: Chat, listener: Listener): Promise<Understanding> {
  const intent = await askModel(listener.model, READ_INTENT, inputFor(chat, listener.now));
  return applyIntent(intent, chat, listener);
}

export async function applyIntent(
  intent: Intent,
  chat: Chat,
  listener: Omit<Listener, "model">,
): Promise<Understanding> {
  // A question changes nothing, even one that cannot be answered.
  if (intent.unclear && (intent.question || intent.unclear === "question"))
    return askAbout(intent.unclear, chat.request);
  if (!intent.question) return changeRequest(intent, chat, listener);

  const subject = await changeRequest(
    { ...intent, port: null, date: null, time: null },
    chat,
    listener,
  );
  const ports = intent.question.ports.length > 0 ? intent.question.ports : compact([intent.port]);
  return resolveQuestion({ ...intent.question, ports }, subject, chat.request);
}

/** Applies a message to the request. What is clear is kept, even when the rest is not. */
async function changeRequest(
  intent: Intent,
  chat: Chat,
  { now, loadWaypoints }: Omit<Listener, "model">,
): Promise<Understanding> {
  const current = knownPort(chat.request.portId);
  const port = intent.port ? matchPort(intent.port, current) : { found: current };
  const before = "found" in port ? withPort(chat.request, port.found.id) : chat.request;
  const speciesAt = (portId: string) => speciesMeant(intent.species ?? [], portId, chat.request);
  function withNamedSpecies(asked: TripRequest): TripRequest {
    const speciesIds = speciesAt(asked.portId)?.slice(0, MAX_TRIP_SPECIES);
    return speciesIds?.length ? { ...asked, speciesIds } : asked;
  }
  const named = speciesAt(before.portId);
  // A new hour keeps the day on screen, even one that nobody asked for.
  const isNewHour = intent.date === null && intent.time?.includes(":");
  const shown = before.departure ?? (isNewHour ? (chat.lastDeparture ?? null) : null);
  const departure = instantSchema
    .nullable()
    .safeParse(changeDeparture(shown, intent, knownPort(before.portId), now));
  // Models like to repeat what has not changed.
  const { place } = chat.request;
  const isSamePlace = place !== null && intent.place === placeName(place);
  const line = changeLine(changeRange(before, named ?? [], intent, chat), intent, chat.request);
  const changed: TripRequest = {
    ...withNamedSpecies(line.request),
    departure: departure.success ? departure.data : before.departure,
    mayCrossBorder: intent.mayCrossBorder ?? before.mayCrossBorder,
    ...(isSamePlace && intent.distance === null && intent.withinNm === null && { place }),
  };
  const { request, reply }: Understanding =
    intent.place && !isSamePlace
      ? await changePlace(changed, intent.place, chat.message, loadWaypoints)
      : { request: changed };

  if ("candidates" in port)
    return {
      request,
      reply: askWhichPort(port.candidates, (id) => ({
        request: withNamedSpecies(withPort(request, id)),
      })),
    };
  if (reply) return { request, reply };
  if (line.reply) return { request, reply: line.reply };
  if (!named || named.length > MAX_TRIP_SPECIES) return askAbout("species", request);
  if (!departure.success) return askAbout("departure", request);
  return intent.unclear ? askAbout(intent.unclear, request) : { request };
}

function inputFor({ request, lastDeparture, earlier, message }: Chat, now: number): IntentInput {
  const port = knownPort(request.portId);
  const local = (time: number, format: string) => localTime(time, port.timeZone).toFormat(format);
  return {
    now: { weekday: local(now, "cccc"), date: local(now, "yyyy-MM-dd"), time: local(now, "HH:mm") },
    current: {
      species: request.speciesIds,
      port: port.name,
      place: request.place && placeName(request.place),
      fathomLine: request.lineLimit ? describeLineLimit(request.lineLimit) : null,
      departure: local(
        lastDeparture ?? request.departure ?? nextFirstLight(port, now),
        "yyyy-MM-dd HH:mm",
      ),
    },
    earlier,
    message,
  };
}

function changeRange(
  request: TripRequest,
  named: readonly SpeciesId[],
  intent: Intent,
  chat: Chat,
): TripRequest {
  const last = chat.lastDestination ?? chat.request.place;
  if (intent.withinNm !== null) return withinRange(request, intent.withinNm);
  if (intent.distance === "closer" && last) return closerThan(request, last);
  if (intent.distance === "farther" && last) return fartherThan(request, last);

  // Grounds chosen for one fish say nothing about another, nor about a trip stated afresh.
  const isFresh =
    named.length > 0 &&
    (intent.port !== null || !named.some((id) => request.speciesIds.includes(id)));
  return isFresh || intent.distance === "anywhere"
    ? { ...withoutLimits(request), place: null }
    : request;
}

/** Sets or lifts the fathom line. Half a limit, as in "outside it instead", is completed from the last. */
function changeLine(request: TripRequest, intent: Intent, last: TripRequest): Understanding {
  const { lineSide, lineFathoms } = intent;
  if (lineSide === null && lineFathoms === null) return { request };
  if (last.lineLimit === undefined)
    return {
      request,
      reply: say("Update Blueseam to keep a trip to one side of a fathom line."),
    };
  if (lineSide === "either") return { request: { ...request, lineLimit: null } };

  const { data: lineLimit } = lineLimitSchema.safeParse({
    side: lineSide ?? last.lineLimit?.side,
    fathoms: lineFathoms ?? last.lineLimit?.fathoms,
  });
  return lineLimit
    ? { request: { ...request, lineLimit } }
    : { request, reply: say(WHEN_UNCLEAR.line) };
}
