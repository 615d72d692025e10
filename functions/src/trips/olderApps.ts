import type { Answer, Planning } from "@core/api/trips";
import type { TripRequest } from "@core/trips/planner";
import { LATER_PORT_IDS } from "@functions/records/firstReleaseTrips";

const FIRST_RELEASE_SPECIES_IDS =
  "albacore coho chinook halibut lingcod rockfish bluefin yellowfin yellowtail dorado".split(" ");

type Caller = Pick<Planning, "knownSpeciesIds">;

/** Whether the calling app knows a request's port and fish. If not, it would refuse the whole reply. */
export function canRead({ knownSpeciesIds }: Caller, { portId, speciesIds }: TripRequest): boolean {
  if (!knownSpeciesIds && LATER_PORT_IDS.includes(portId)) return false;
  return speciesIds.every((id) => (knownSpeciesIds ?? FIRST_RELEASE_SPECIES_IDS).includes(id));
}

export function keepReadableSuggestions(caller: Caller, answer: Answer): Answer {
  return {
    ...answer,
    suggestions: answer.suggestions.filter(({ request }) => canRead(caller, request)),
  };
}
