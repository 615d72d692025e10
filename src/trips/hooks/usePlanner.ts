import { useHomePort } from "@/chart/ports";
import { useSurfaceField } from "@/layers/settings";
import { useTargetSpecies } from "@/scoring/targetSpecies";
import { useStore } from "@/services/useStore";
import { conversation } from "@/trips/conversation";
import { sendMessage, sendRequest } from "@/trips/exchange";
import { openRequest, type TripRequest } from "@core/planner";

/** The request as it stands, and the two ways to ask for a plan. */
export function usePlanner() {
  const usual = openRequest(useHomePort().id, [useTargetSpecies().id]);
  const request = useStore(conversation, (state) => state.request) ?? usual;
  const surface = useSurfaceField();
  return {
    usual,
    request,
    say: (message: string) => sendMessage(message, request, surface),
    plan: (asked: TripRequest) => sendRequest(asked, surface),
  };
}
