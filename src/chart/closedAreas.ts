import { openPanel } from "@/map/panels";
import { useStore } from "@/services/useStore";
import { CLOSED_AREAS, type ClosedArea } from "@core/chart";
import { proxy } from "valtio";

export const CLOSED_AREA_PANEL = "Closed area";

const selection = proxy<{ id: string | null }>({ id: null });

export function showClosedArea({ id }: ClosedArea): void {
  selection.id = id;
  openPanel(CLOSED_AREA_PANEL);
}

export function useShownClosedArea(): ClosedArea | undefined {
  return useStore(selection, ({ id }) => CLOSED_AREAS.find((area) => area.id === id));
}
