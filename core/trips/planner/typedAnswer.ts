import { plainName } from "./places";

const CHART_IT = "(chart|do|plot|save)( it| that| this)?( trip| one)?";
const PHRASES = {
  yes: `y|yes|yea|yeah|yep|yup|aye|ok|okay|sure|confirm|perfect|great|👍|go ahead|go for it|(sounds|looks) (good|great)|lets go|(lets )?${CHART_IT}`,
  no: `n|no|nope|nah|not now|never mind|👎|(cancel|discard|forget|scrap)( it| that| this)?( trip)?|(dont|do not)( ${CHART_IT})?`,
};
const COURTESIES = / (please|thanks|thank you|and|then)\b/g;

/**
 * Reads a message as an answer to "Chart this trip?". Anything more than a plain yes or no, such as
 * "no, make it Sunday" or "ok?", is null and goes to the model.
 */
export function parseYesOrNo(message: string): "yes" | "no" | null {
  if (message.includes("?")) return null;
  const words = ` ${plainName(message)}`.replace(COURTESIES, "");
  const saysOnly = (phrases: string) => new RegExp(`^( (${phrases}))+$`).test(words);
  return saysOnly(PHRASES.yes) ? "yes" : saysOnly(PHRASES.no) ? "no" : null;
}
