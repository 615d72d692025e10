import type { Chat } from "@core/api/trips";
import { unique } from "@core/collections";
import { distanceNm } from "@core/geo";
import { clamp } from "@core/math";
import {
  knownPort,
  MAX_RANGE_NM,
  MAX_TRIP_SPECIES,
  nextFirstLight,
  placeName,
  type Range,
  speciesList,
  type TripRequest,
} from "@core/planner";
import type { Waypoint } from "@core/records";
import { SPECIES_IDS } from "@core/species";
import { instantSchema, localTime } from "@core/time";
import { askModel } from "@functions/model/ask";
import type { Model } from "@functions/model/model";
import { changeDeparture } from "./departure";
import { type Intent, type IntentInput, READ_INTENT } from "./intent";
import { changePlace, changePort, type Understanding } from "./locate";
import { say } from "./replies";

const CLOSER = 0.75;
const FARTHER = { from: 1.25, leastWidthNm: 15 };

const QUESTIONS: Record<NonNullable<Intent["unclear"]>, string> = {
  species: `What are you fishing for? I can plan for up to ${MAX_TRIP_SPECIES} of ${speciesList(SPECIES_IDS).toLowerCase()}.`,
  port: "Which port are you leaving from?",
  place: "Where do you want to fish? Name a ground, one of your waypoints or a position.",
  departure: "What day and time do you want to leave?",
  safety:
    "Whether to go is your call as skipper. Each plan lists the cautions that I know of. Check the official forecast and the bar report too.",
  topic:
    "I plan fishing trips. Tell me where and for what, such as “tuna out of Westport tomorrow at 5”.",
};

interface Listener {
  model: Model;
  now: number;
  loadWaypoints(): Promise<Waypoint[]>;
}

/** Applies a message to the request. What is clear is kept, even when the rest needs a question. */
export async function understand(chat: Chat, listener: Listener): Promise<Understanding> {
  const { model, now, loadWaypoints } = listener;
  const intent = await askModel(model, READ_INTENT, inputFor(chat, now));

  const species = unique(intent.species?.length ? intent.species : chat.request.speciesIds);
  const base = changePort(chat.request, intent.port).request;
  const departure = instantSchema
    .nullable()
    .safeParse(changeDeparture(base.departure, intent, knownPort(base.portId), now));
  const request: TripRequest = {
    ...base,
    ...changeRange(intent, chat),
    speciesIds: species.slice(0, MAX_TRIP_SPECIES),
    departure: departure.success ? departure.data : base.departure,
    mayCrossBorder: intent.mayCrossBorder ?? base.mayCrossBorder,
  };

  const placed = intent.place
    ? await changePlace(request, intent.place, chat.message, loadWaypoints)
    : { request };
  const unclear =
    intent.unclear ??
    (species.length > MAX_TRIP_SPECIES ? "species" : departure.success ? null : "departure");
  const question =
    changePort(placed.request, intent.port).question ??
    placed.question ??
    (unclear ? say(QUESTIONS[unclear]) : undefined);
  return { request: placed.request, question };
}

function inputFor({ request, earlier, message }: Chat, now: number): IntentInput {
  const port = knownPort(request.portId);
  const local = (time: number, format: string) => localTime(time, port.timeZone).toFormat(format);
  return {
    now: { weekday: local(now, "cccc"), date: local(now, "yyyy-MM-dd"), time: local(now, "HH:mm") },
    current: {
      species: request.speciesIds,
      port: port.name,
      place: request.place && placeName(request.place),
      departure: local(request.departure ?? nextFirstLight(port, now), "yyyy-MM-dd HH:mm"),
    },
    earlier,
    message,
  };
}

function changeRange(intent: Intent, chat: Chat): Partial<TripRequest> {
  const within = (fromNm: number, toNm: number) => {
    const range: Range = {
      fromNm: Math.min(fromNm, MAX_RANGE_NM - FARTHER.leastWidthNm),
      toNm: clamp(toNm, 1, MAX_RANGE_NM),
    };
    return { place: null, range };
  };
  if (intent.withinNm !== null) return within(0, intent.withinNm);
  if (intent.distance === "anywhere") return { place: null, range: null };
  // A range that was narrowed for one fish says nothing about the next.
  if (intent.distance === null) return intent.species?.length ? { range: null } : {};

  const last = chat.lastDestination ?? chat.request.place;
  if (!last) return {};
  const nm = distanceNm(knownPort(chat.request.portId).entrance, last);
  if (intent.distance === "closer") return within(0, nm * CLOSER);
  return within(nm * FARTHER.from, nm * FARTHER.from + Math.max(nm / 2, FARTHER.leastWidthNm));
}
