import { PositionError } from "./angle";

const LINK = /\b(?:geo:|https?:\/\/|maps:\/\/|(?:www|maps)\.\w+\.\w).*/i;
const NUMBER = String.raw`([-+]?\d{1,3}(?:\.\d+)?)(?!\d|\.\d)`;
const PAIR = String.raw`${NUMBER} ?[,~] *${NUMBER}(?=$|[,;&?#/]| ?\(|\.$)`;

/** Where links keep a position. A pin comes before the middle of the view, which may be miles from it. */
const PLACES = [
  `!3d${NUMBER}!4d${NUMBER}(?!.*!3d)`,
  `[?&](?:q|query|daddr|destination|coordinate)=(?:loc: ?|[^&@]*@)?${PAIR}`,
  String.raw`(?:/place/|/search/|[?&]q(?:uery)?=)(\d[\d.°'" ]*[NS])[, ]*(\d[\d.°'" ]*[EW])`,
  `/(?:place|search)/${PAIR}`,
  `/dir/(?:[^/@]*/)+${PAIR}`,
  `^(?=.*[?&]m?lat(?:itude)?=${NUMBER})(?=.*[?&](?:m?lon(?:gitude)?|lng)=${NUMBER})`,
  // Android writes 0,0 where the link is a search for a name.
  `^geo: ?(?!0(?:\\.0+)?,0(?:\\.0+)?\\?)${PAIR}`,
  `[?&](?:ll|center|cp)=${PAIR}`,
  `^(?!.*/dir/).*/@${PAIR}`,
  `#map=[\\d.]+/${NUMBER}/${NUMBER}`,
].map((pattern) => new RegExp(pattern, "i"));

/** The latitude and longitude in a `geo:` or map link. Undefined if the text holds no link. */
export function anglesInLink(text: string): [lat: string, lon: string] | undefined {
  const link = LINK.exec(text)?.[0].trim();
  if (!link) return undefined;
  const decoded = decodeLink(link);
  const match = PLACES.map((place) => place.exec(decoded)).find(Boolean);
  if (match) return [match[1], match[2]];
  throw new PositionError(
    "This link does not hold a position. Open it, and copy the latitude and longitude from the map.",
  );
}

function decodeLink(link: string): string {
  try {
    return decodeURIComponent(link.replace(/\+/g, " "));
  } catch {
    throw new PositionError("This link is cut short or damaged. Copy it again.");
  }
}
