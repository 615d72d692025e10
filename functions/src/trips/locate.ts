import type { Reply, Suggestion } from "@core/api/trips";
import type { Port } from "@core/chart";
import { formatPosition, formatRangeAndBearing } from "@core/format/navigation";
import { parseReadings, PositionError } from "@core/position";
import {
  isCalled,
  knownPort,
  matchPlace,
  matchPort,
  type Named,
  type NamedPlace,
  type TripRequest,
  withPort,
} from "@core/trips/planner";
import type { Question } from "@core/trips/planner/question";
import { anywhere, say } from "./replies";

export interface Understanding {
  request: TripRequest;
  /** What to ask back, set when some part is still unclear. */
  reply?: Reply;
  /** What the skipper asks. The request is then its subject, and is not to be planned. */
  question?: Question;
}

/** Gives those of the skipper's waypoints that a name may mean. */
export type WaypointLoader = (name: string) => Promise<readonly Named[]>;

/** Two numbers that could be degrees. */
const LIKE_A_POSITION = /\d\d.*\D\d\d/;
const LONGEST_NAME = 100;

export function askWhichPort(
  candidates: readonly Port[],
  choose: (portId: string) => Omit<Suggestion, "label">,
): Reply {
  const suggestions = candidates.map(({ id, name, state }) => ({
    label: `${name}, ${state}`,
    ...choose(id),
  }));
  const text =
    suggestions.length > 0
      ? "Which port do you mean?"
      : "That port is not on my chart. Which harbor is nearest to it?";
  return say(text, suggestions);
}

/**
 * Sets a request's place from words in a message. They must be the skipper's own, so that the model
 * cannot send a boat to a place that it made up.
 */
export async function changePlace(
  request: TripRequest,
  words: string,
  message: string,
  loadWaypoints: WaypointLoader,
): Promise<Understanding> {
  const at = (place: NamedPlace | null) => ({ ...request, place, range: null });
  const unknown = (text: string) => ({ request, reply: say(text, [anywhere(request)]) });
  const notFound =
    "I can’t find that place among this coast’s named grounds or your waypoints. Can you give me its position?";
  if (words.length > LONGEST_NAME || !squeezed(message).includes(squeezed(words)))
    return unknown(notFound);

  const port = knownPort(request.portId);
  const match = matchPlace(words, await loadWaypoints(words), port);
  // "Salmon at Ilwaco" names a port, although a ground may share part of its name.
  const harbor = matchPort(words, port);
  const isExactPlace = "found" in match && isCalled(match.found, words);
  if (!isExactPlace && "found" in harbor && isCalled(harbor.found, words))
    return { request: withPort(request, harbor.found.id) };
  if ("found" in match) return { request: at(match.found) };

  if (LIKE_A_POSITION.test(words)) {
    try {
      const { asWritten, asMinutes, needsChoice } = parseReadings(words, port);
      if (!asMinutes || !needsChoice) return { request: at({ ...asWritten, name: null }) };
      const readings = [asMinutes, asWritten].map((point) => ({
        label: `${formatPosition(point)} · ${formatRangeAndBearing(port, point)}`,
        request: at({ ...point, name: null }),
      }));
      return { request, reply: say("Is that degrees and minutes, or decimals?", readings) };
    } catch (error) {
      if (error instanceof PositionError) return unknown(error.message);
      throw error;
    }
  }
  if (match.candidates.length === 0) return unknown(notFound);
  const suggestions = match.candidates.map((place) => ({
    label: `${place.name} · ${formatRangeAndBearing(port, place)}`,
    request: at(place),
  }));
  return { request, reply: say("Which place do you mean?", suggestions) };
}

const squeezed = (text: string) => text.toLowerCase().replace(/[\s'’]/g, "");
