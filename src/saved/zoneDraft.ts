import { showBounds } from "@/map/camera";
import { closePanel, openPanel } from "@/map/panels";
import { accountState } from "@/services/accountState";
import { explainError } from "@/services/api";
import { showTab } from "@/services/showTab";
import { useStore } from "@/services/useStore";
import { createRecord, readRecord, readRecords, updateRecord } from "@/sync";
import { confirm } from "@/ui/Confirm";
import { DEFAULT_MARK_COLOR } from "@/ui/markColors";
import { showToast } from "@/ui/Toast";
import { boundsAround, type LatLon } from "@core/geo";
import { MAX_ZONE_CORNERS, type Zone } from "@core/records";
import { crossesItself, nextName, untangled, withCornerInserted } from "@core/saved";
import { ref } from "valtio";
import { openMark } from "./navigation";

export const ZONE_PANEL = "Zone";

export const OUTLINE_PROBLEMS = {
  open: "Mark at least three corners",
  crossed: "The outline crosses itself",
};

export interface ZoneDraft {
  /** The zone being reshaped, or null for a new one. */
  zone: Zone | null;
  corners: LatLon[];
  /** Earlier outlines for Undo, the latest last. */
  history: LatLon[][];
  isSaving?: boolean;
  /** Why the last save failed. */
  failure?: string;
}

const draftState = accountState<{ draft: ZoneDraft | null }>(() => ({ draft: null }));

export function useZoneDraft(): ZoneDraft | null {
  return useStore(draftState, ({ draft }) => draft);
}

/** Opens the map to draw a new zone, or to reshape a saved one. */
export async function drawZone(zone: Zone | null): Promise<void> {
  if (await mayDiscard()) {
    draftState.draft = ref({ zone, corners: zone?.polygon ?? [], history: [] });
    if (zone) showBounds(boundsAround(zone.polygon));
  }
  openPanel(ZONE_PANEL);
  showTab("/");
}

/** Adds a corner: at the end of a new outline, or into the nearest side of a saved one. */
export function addCorner({ lat, lon }: LatLon): void {
  reshape(({ zone, corners }) =>
    zone ? withCornerInserted(corners, { lat, lon }) : [...corners, { lat, lon }],
  );
}

export function moveCorner(moved: number, to: LatLon): void {
  reshape(({ corners }) => corners.map((corner, index) => (index === moved ? to : corner)));
}

/** Removes the tapped corner, except that the first of a new outline closes and saves the zone. */
export async function tapCorner(tapped: number): Promise<void> {
  if (tapped === 0 && !draftState.draft?.zone) return saveDraft();
  reshape(({ corners }) => corners.filter((_, index) => index !== tapped));
}

export function untangleDraft(): void {
  reshape(({ corners }) => untangled(corners));
}

/** Why an outline cannot be saved, or null if it can. */
export function outlineProblem(corners: readonly LatLon[]): keyof typeof OUTLINE_PROBLEMS | null {
  if (corners.length < 3) return "open";
  return crossesItself(corners) ? "crossed" : null;
}

export function undoReshape(): void {
  const { draft } = draftState;
  const corners = draft?.history.at(-1);
  if (draft && corners)
    draftState.draft = ref({ ...draft, corners, history: draft.history.slice(0, -1) });
}

export async function saveDraft(): Promise<void> {
  const { draft } = draftState;
  if (!draft || draft.isSaving) return;
  const problem = outlineProblem(draft.corners);
  if (problem) return showToast(OUTLINE_PROBLEMS[problem]);
  draftState.draft = ref({ ...draft, isSaving: true, failure: undefined });
  try {
    await storeOutline(draft);
    close();
  } catch (error) {
    draftState.draft = ref({ ...draft, failure: explainError(error) });
  }
}

/** Saves the outline. A new zone is named afterward, so that leaving its form cannot lose it. */
async function storeOutline({ zone, corners: polygon }: ZoneDraft): Promise<void> {
  if (zone && readRecord("zones", zone.id)) {
    await updateRecord("zones", zone.id, { polygon });
    showToast("Zone saved");
  } else {
    const name = zone?.name ?? nextName("Zone", readRecords("zones"));
    const color = zone?.color ?? DEFAULT_MARK_COLOR;
    openMark("zones", (await createRecord("zones", { name, color, polygon })).id);
  }
}

export async function cancelDraft(): Promise<void> {
  if (await mayDiscard()) close();
}

function reshape(change: (draft: ZoneDraft) => LatLon[]): void {
  const { draft } = draftState;
  if (!draft) return;
  const corners = change(draft);
  if (corners.length > MAX_ZONE_CORNERS)
    return showToast(`A zone has at most ${MAX_ZONE_CORNERS} corners.`);
  draftState.draft = ref({ ...draft, corners, history: [...draft.history, draft.corners] });
}

async function mayDiscard(): Promise<boolean> {
  const { draft } = draftState;
  if (!draft || draft.history.length === 0) return true;
  return confirm({
    title: "Discard your drawing?",
    message: "The outline on the map has not been saved.",
    confirmLabel: "Discard",
    cancelLabel: "Keep drawing",
    destructive: true,
  });
}

function close(): void {
  draftState.draft = null;
  closePanel();
}
