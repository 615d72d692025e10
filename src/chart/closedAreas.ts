import { openPanel } from "@/map/panels";
import { accountState } from "@/services/accountState";
import { useStore } from "@/services/useStore";
import { CLOSED_AREAS, type ClosedArea } from "@core/chart";

export const CLOSED_AREA_PANEL = "Closed area";

const selection = accountState<{ id: string | null }>(() => ({ id: null }));

export function showClosedArea({ id }: ClosedArea): void {
  selection.id = id;
  openPanel(CLOSED_AREA_PANEL);
}

export function useShownClosedArea(): ClosedArea | undefined {
  return useStore(selection, ({ id }) => CLOSED_AREAS.find((area) => area.id === id));
}
