import { accountState } from "@/services/accountState";
import { useStore } from "@/services/useStore";
import { createTurnFrom, type ReturnClock } from "@core/trips/returnClock";
import { useMemo } from "react";

export const clockState = accountState<{ clock: ReturnClock | null }>(() => ({ clock: null }));

/** The return clock, or null unless the boat is at sea. */
export function useReturnClock(): ReturnClock | null {
  return useStore(clockState, ({ clock }) => clock);
}

/**
 * The function that gives the turn for home from any point, or null unless the boat is at sea. It
 * is a new function whenever the clock updates, so keep it out of a query's key.
 */
export function useTurnFrom() {
  const inputs = useReturnClock()?.inputs;
  return useMemo(() => (inputs ? createTurnFrom(inputs) : null), [inputs]);
}
