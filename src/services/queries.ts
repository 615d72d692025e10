import { MutationCache, QueryClient } from "@tanstack/react-query";
import { subscribeKey } from "valtio/utils";
import { skipBackoff } from "./backoff";
import { connectionState } from "./connection";

/**
 * The app's query client. Queries run offline too: many read only the phone, and `callApi` finds
 * out for itself whether there is a connection.
 */
export const queryClient = new QueryClient({
  // A mutation is something that the user just asked for, so no backoff holds it back.
  mutationCache: new MutationCache({ onMutate: () => skipBackoff() }),
  defaultOptions: {
    queries: { networkMode: "always", retry: false },
    mutations: { networkMode: "always" },
  },
});

export function retryQueriesOnReconnect(): () => void {
  return subscribeKey(connectionState, "isOnline", (isOnline) => {
    if (isOnline)
      void queryClient.refetchQueries({
        type: "active",
        predicate: ({ state }) => state.status === "error",
      });
  });
}
