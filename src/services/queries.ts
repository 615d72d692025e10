import { QueryClient } from "@tanstack/react-query";
import { subscribeKey } from "valtio/utils";
import { connectionState } from "./connection";

// Queries always run: many read only the phone, and `callApi` is the judge of being offline.
export const queryClient = new QueryClient({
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
