import { PORTS } from "@core/chart";
import { type FishWord, fishWordSchema, SPECIES, SPECIES_IDS, type SpeciesId } from "@core/species";
import type { Question } from "@core/trips/planner/question";
import { keysOf } from "@core/util/collections";
import { type Intent, type IntentInput, READ_INTENT } from "@functions/trips/intent";
import { DateTime, Info } from "luxon";
import type { Script } from "./script";

const FISH: Record<string, SpeciesId | FishWord> = {
  "shelf rockfish": "shelfRockfish",
  ...Object.fromEntries(SPECIES_IDS.map((id) => [SPECIES[id].name.toLowerCase(), id])),
  kings: "chinook",
  silvers: "coho",
  lings: "lingcod",
  "mahi(?:[ -]?mahi)?": "dorado",
  dolphin: "dorado",
  ahi: "yellowfin",
  ono: "wahoo",
  "sea bass": "bass",
  ...Object.fromEntries(fishWordSchema.options.map((word) => [word, word])),
};
const WEEKDAYS = Info.weekdays("long", { locale: "en-US" }).map((day) => day.toLowerCase());
const PORT_NAMES = PORTS.map(({ name }) => name).sort((a, b) => b.length - a.length);
const FILLER =
  "a|about|add|also|and|around|at|fish|fishing|for|go|how|i|instead|it|leave|leaving|let's|lets|" +
  "make|morning|near|on|out|plan|please|the|to|too|trip|try|want|we|what|[,.?!]";
const ASKS_SOMETHING = /^(?!(how|what) about)(are|do|does|how|is|what|when|which|who|why)(s|\b)/i;
/** The words that give away each topic. The first that fits is taken. */
const TOPIC_WORDS: Record<Question["topic"], string> = {
  compare: "compare|versus|vs",
  ebb: "ebb|slack|flood|cross",
  tide: "tides?",
  bar: "bar",
  days: "(which|what|best) day|weather|wind|forecast",
  times: "turn|back",
  run: "how far|fuel",
  why: "why",
};

const wordsOf = (pattern: string) => new RegExp(`\\b(?:${pattern})\\b`, "i");

/**
 * A chat reader that knows a few dozen phrases. It strikes each from the message, and takes what is
 * left for a place.
 */
export const tripIntentScript: Script<IntentInput, Intent> = {
  task: READ_INTENT.name,
  answer({ message, now, current }) {
    let rest = message;
    function take(pattern: string) {
      const match = wordsOf(pattern).exec(rest);
      if (match) rest = rest.replace(match[0], " ");
      return match;
    }

    const asksSafety = take("safe|dangerous");
    const isUnknownFish = take("shark|crab|sturgeon|trout");
    const line = take(
      String.raw`(?:(?:stay|keep)(?: me| us| it)? )?(inside|outside)(?: of)?(?: the)? (?:it|(\d+)(?![ -]?(?:nm|miles))(?:[ -]?(?:fm|fathoms?))?(?: line)?)`,
    );
    const liftsLine = take("any depth|no (?:fathom|depth) (?:line|limit)");
    const port =
      take(`(?:out of|from|off) (${PORT_NAMES.join("|")})`) ?? take("(?:out of|from) ([a-z]+)");
    const day = take(`today|tomorrow|${WEEKDAYS.join("|")}`)?.[0].toLowerCase();
    const named = take("(?:at )?(first light|now)");
    const clock = take(String.raw`at (\d\d?)(?::(\d\d))? ?([ap]m)?(?![\s.°]*\d|°|\s*N\b)`);
    const within = take(String.raw`(?:within|under) (\d+) ?(?:nm|miles)`);
    const distance = take("(closer)|(farther|further)|anywhere");
    const border = take("(?:include )?(?:canada|mexico|(?:canadian|mexican) (?:side|waters?))");

    // Words after "at" or "near" belong to the place, even a fish's name.
    const [before, ...after] = rest.split(wordsOf("at|near|around"));
    rest = before;
    const species = Object.keys(FISH).flatMap((word) =>
      take(`${word}(?: tuna)?`) ? FISH[word] : [],
    );
    const place = withoutFiller(after.join(" ")) || withoutFiller(rest);
    const isChatter = place.split(" ").length > 4 && !/\d/.test(place);
    const aside = ASKS_SOMETHING.test(message) ? "question" : isChatter ? "topic" : null;
    const question = asksSafety ? null : readQuestion(message, now.date);
    const isPlaceMeant = question ? after.length > 0 : !asksSafety && !aside;

    return {
      question,
      species: species.length
        ? [...(wordsOf("add|also|too").test(message) ? current.species : []), ...species]
        : null,
      port: port?.[1] ?? null,
      place: (isPlaceMeant && place) || null,
      date: day ? dateOf(day, now.date) : null,
      time: named?.[1].toLowerCase() ?? (clock && timeOf(clock)),
      distance: distance && (distance[1] ? "closer" : distance[2] ? "farther" : "anywhere"),
      withinNm: within && Number(within[1]),
      mayCrossBorder: border && true,
      lineSide: line ? (/inside/i.test(line[1]) ? "inside" : "outside") : liftsLine && "either",
      lineFathoms: line?.[2] ? Number(line[2]) : null,
      unclear: asksSafety ? "safety" : isUnknownFish ? "species" : question ? null : aside,
    };
  },
};

function readQuestion(message: string, todayIso: string): Intent["question"] {
  const says = (words: string) => wordsOf(words).test(message);
  const topic = keysOf(TOPIC_WORDS).find((candidate) => says(TOPIC_WORDS[candidate]));
  if (!topic) return null;
  const stop = /stop (\d+)/i.exec(message);
  return {
    topic,
    ports: PORT_NAMES.filter((name) => says(name) && !(name.toLowerCase() in FISH)),
    dates: ["today", "tomorrow", ...WEEKDAYS]
      .filter(says)
      .flatMap((day) => dateOf(day, todayIso) ?? []),
    stop: stop && Number(stop[1]),
  };
}

function withoutFiller(text: string): string {
  const isFiller = (word: string) => new RegExp(`^(?:${FILLER})?$`, "i").test(word);
  const words = text.replace(/[.?!]\s*$/, "").split(/\s+/);
  while (words.length > 0 && isFiller(words[0])) words.shift();
  while (words.length > 0 && isFiller(words[words.length - 1])) words.pop();
  return words.join(" ");
}

function dateOf(day: string, todayIso: string): string | null {
  const today = DateTime.fromISO(todayIso);
  const soon = ["today", "tomorrow"].indexOf(day);
  const days = soon >= 0 ? soon : (WEEKDAYS.indexOf(day) + 8 - today.weekday) % 7;
  return today.plus({ days }).toISODate();
}

function timeOf([, hours, minutes = "00", half]: RegExpExecArray): string {
  const hour = half ? (Number(hours) % 12) + (/pm/i.test(half) ? 12 : 0) : Number(hours);
  return `${String(hour).padStart(2, "0")}:${minutes}`;
}
