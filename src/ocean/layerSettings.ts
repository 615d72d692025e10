import { isPro, useIsPro } from "@/access/entitlement";
import { withPro } from "@/access/proGate";
import { layersState } from "@/services/storedStates";
import { useStore } from "@/services/useStore";
import type { SwitchId } from "@core/ocean/layers";
import { subsurfaceFieldSchema } from "@core/ocean/layers";
import { type SurfaceField } from "@core/scoring/fishScore";
import { useMemo } from "react";
import { SWITCHES } from "./layerSwitches";

export const SUBSURFACE_FIELDS = subsurfaceFieldSchema.options;

export type LayerSettings = typeof layersState;

export function opacityOf({ opacity }: LayerSettings, id: SwitchId): number {
  return opacity[id] ?? SWITCHES[id].opacity;
}

/**
 * Turns a layer on or off. A locked layer opens the Paywall, and comes on once Pro has been bought.
 */
export function switchLayer(id: SwitchId, isOn: boolean): void {
  if (isOn && SWITCHES[id].isPremium && !isPro()) return withPro(() => switchLayer(id, true));
  const others = layersState.shown.filter((other) => other !== id);
  layersState.shown = isOn ? [...others, id] : others;
}

export function setOpacity(id: SwitchId, opacity: number): void {
  layersState.opacity[id] = opacity;
}

export function chooseSurface(field: SurfaceField): void {
  layersState.surface = field;
}

export function chooseSubsurface(field: LayerSettings["subsurface"]): void {
  layersState.subsurface = field;
}

export function setSurfaceRange(range: LayerSettings["surfaceRange"]): void {
  layersState.surfaceRange = range && { ...range };
}

/** The layers that are switched on and that this user may see. */
export function useShownLayers(): SwitchId[] {
  const shown = useStore(layersState, (state) => state.shown);
  const hasPro = useIsPro();
  return useMemo(() => shown.filter((id) => hasPro || !SWITCHES[id].isPremium), [shown, hasPro]);
}

/** A layer's opacity, or 0 when it is off or locked. */
export function useLayerOpacity(id: SwitchId): number {
  const opacity = useStore(layersState, (state) => opacityOf(state, id));
  return useShownLayers().includes(id) ? opacity : 0;
}

/**
 * The source of sea temperature: observed passes, or the cloud-free estimate if the user chose it.
 */
export function useSurfaceField(): SurfaceField {
  return useStore(layersState, ({ surface }) => surface);
}
