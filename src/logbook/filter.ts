import { accountState } from "@/services/accountState";
import { useStore } from "@/services/useStore";
import type { LogFilter } from "@core/logbook";

const filterState = accountState<{ filter: LogFilter }>(() => ({ filter: {} }));

/** The Logbook's filter, which the Season follows too. */
export function useLogFilter(): LogFilter {
  return useStore(filterState, ({ filter }) => filter);
}

export function setLogFilter(filter: LogFilter): void {
  filterState.filter = filter;
}
