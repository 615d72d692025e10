import { useSurfaceField } from "@/ocean/layerSettings";
import { useHomePort } from "@/preferences/ports";
import { useTargetSpecies } from "@/preferences/targetSpecies";
import { useStore } from "@/services/useStore";
import { sendMessage, sendRequest } from "@/trips/chatActions";
import { conversation, forgetIfStale } from "@/trips/conversation";
import { openRequest, type TripRequest } from "@core/trips/planner";
import { router } from "expo-router";

/** The default and the present trip request, and functions that plan by message or by request. */
export function usePlanner() {
  const usual = openRequest(useHomePort().id, [useTargetSpecies().id]);
  const request = useStore(conversation, (state) => state.request) ?? usual;
  const surface = useSurfaceField();
  return {
    usual,
    request,
    say: (message: string) => sendMessage(message, request, surface),
    /** Plans from another screen, and opens the planner. */
    async openPlan(asked: TripRequest) {
      forgetIfStale();
      if (await sendRequest(asked, surface)) router.navigate("/plan");
    },
    plan: (asked: TripRequest) => sendRequest(asked, surface),
  };
}
