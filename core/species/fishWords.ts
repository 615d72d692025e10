import { z } from "zod";
import { keysOf } from "../util/collections";
import type { SpeciesId } from "./schema";

const oneOf = (...ids: SpeciesId[]) => ({ ids, meansAll: false });
const allOf = (...ids: SpeciesId[]) => ({ ids, meansAll: true });

/** Words for fish whose meaning depends on the coast, with the species that each can mean. */
export const FISH_WORDS = {
  tuna: oneOf("albacore", "bluefin", "yellowfin", "bigeye", "blackfin"),
  marlin: oneOf("blueMarlin", "whiteMarlin", "stripedMarlin"),
  bass: oneOf("blackSeaBass"),
  snapper: oneOf("redSnapper"),
  salmon: allOf("chinook", "coho"),
  billfish: allOf("blueMarlin", "whiteMarlin", "stripedMarlin", "sailfish"),
  bottomfish: allOf("lingcod", "rockfish", "redSnapper", "grouper", "blackSeaBass", "cod"),
};
export const fishWordSchema = z.enum(keysOf(FISH_WORDS));
export type FishWord = z.infer<typeof fishWordSchema>;
