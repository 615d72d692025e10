import { isPro, useIsPro } from "@/access/entitlement";
import { withPro } from "@/access/proGate";
import { layersState } from "@/services/storedStates";
import { useStore } from "@/services/useStore";
import type { SwitchId } from "@core/ocean/layers";
import { subsurfaceFieldSchema } from "@core/ocean/layers";
import { type SurfaceField } from "@core/scoring/fishScore";
import { useMemo } from "react";
import { SWITCHES, WATER_LAYER_IDS } from "./layerSwitches";

export const SUBSURFACE_FIELDS = subsurfaceFieldSchema.options;

export type LayerSettings = typeof layersState;

export function opacityOf({ opacity }: LayerSettings, id: SwitchId): number {
  return opacity[id] ?? SWITCHES[id].opacity;
}

/**
 * Turns a layer on or off. A locked layer opens the Paywall, and comes on once Pro has been bought.
 */
export function switchLayer(id: SwitchId, isOn: boolean): void {
  if (isOn && SWITCHES[id].isPremium && !isPro()) return withPro(() => switchLayer(id, true), id);
  const others = layersState.shown.filter((other) => other !== id);
  layersState.shown = isOn ? [...others, id] : others;
}

/** Shows one of the water's layers in place of the others. Lines and weather stay as they are. */
export function chooseWaterLayer(id: SwitchId): void {
  layersState.shown = [
    ...layersState.shown.filter((other) => !WATER_LAYER_IDS.includes(other)),
    id,
  ];
}

/** The water's layers that can be seen, bottom first: the topmost opaque one and any above it. */
export function visibleWaterLayers(
  shown: readonly SwitchId[],
  settings: LayerSettings,
): SwitchId[] {
  const ids = shown.filter((id) => WATER_LAYER_IDS.includes(id));
  const topOpaque = ids.map((id) => opacityOf(settings, id)).lastIndexOf(1);
  return ids.slice(Math.max(0, topOpaque));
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

export function switchIsotherms(isOn: boolean): void {
  layersState.hasIsotherms = isOn;
}

/** The layers' settings, less the limit on color while its layer is locked. */
export function useLayerSettings(): LayerSettings {
  const settings = useStore(layersState);
  return useIsPro() ? settings : { ...settings, waterColor: null };
}

/** The layers that are switched on and that this user may see. */
export function useShownLayers(): SwitchId[] {
  const shown = useStore(layersState, (state) => state.shown);
  const hasPro = useIsPro();
  return useMemo(() => shown.filter((id) => hasPro || !SWITCHES[id].isPremium), [shown, hasPro]);
}

/** Whether a layer is on, but cannot be seen under an opaque one. */
export function useIsCovered(id: SwitchId): boolean {
  const shown = useShownLayers();
  const visible = visibleWaterLayers(shown, useLayerSettings());
  return WATER_LAYER_IDS.includes(id) && shown.includes(id) && !visible.includes(id);
}

/** Whether isotherms are on, and a temperature layer can be seen. */
export function useHasIsotherms(): boolean {
  const settings = useLayerSettings();
  const visible = visibleWaterLayers(useShownLayers(), settings);
  return settings.hasIsotherms && visible.some((id) => id === "sst" || id === "subsurface");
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
