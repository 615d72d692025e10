import { isPro, useIsPro } from "@/billing/entitlement";
import { withPro } from "@/billing/proGate";
import { savedAccountState } from "@/services/accountState";
import { useStore } from "@/services/useStore";
import { type SurfaceField, surfaceFieldSchema } from "@core/fishScore";
import { fieldIdSchema } from "@core/layers";
import { useMemo } from "react";
import { z } from "zod";
import { SWITCH_IDS, SWITCHES, type SwitchId } from "./switches";

const switchIdSchema = z.enum(SWITCH_IDS);

const subsurfaceFieldSchema = fieldIdSchema.extract([
  "temperature10",
  "temperature30",
  "temperature50",
  "temperature100",
  "temperature200",
  "seabedTemperature",
]);
export const SUBSURFACE_FIELDS = subsurfaceFieldSchema.options;

export const layersState = savedAccountState(
  "layers",
  z.object({
    /** In the order that they were switched on. A layer stays here while it is locked. */
    shown: z.array(switchIdSchema).default((): SwitchId[] => ["sst", "contours"]),
    opacity: z.partialRecord(switchIdSchema, z.number().positive().max(1)).default(() => ({})),
    surface: surfaceFieldSchema.default("sst"),
    subsurface: subsurfaceFieldSchema.default("temperature30"),
    /** In °C. Null fits the colors to the view. */
    surfaceRange: z.object({ low: z.number(), high: z.number() }).nullable().default(null),
  }),
);

export type LayerSettings = typeof layersState;

export function opacityOf({ opacity }: LayerSettings, id: SwitchId): number {
  return opacity[id] ?? SWITCHES[id].opacity;
}

/** A locked layer opens the Paywall, and comes on once Pro has been bought. */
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

/** 0 for a layer that is off or locked. */
export function useLayerOpacity(id: SwitchId): number {
  const opacity = useStore(layersState, (state) => opacityOf(state, id));
  return useShownLayers().includes(id) ? opacity : 0;
}

/** Observed passes, or the cloud-free estimate if the user has chosen it. */
export function useSurfaceField(): SurfaceField {
  return useStore(layersState, ({ surface }) => surface);
}
