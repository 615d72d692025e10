import { useIsPro } from "@/billing/entitlement";
import { savedState } from "@/services/savedState";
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
export type SubsurfaceField = z.infer<typeof subsurfaceFieldSchema>;

export const layersState = savedState(
  "layers",
  z.object({
    /** In the order that they were switched on. A layer stays here while it is locked. */
    shown: z.array(switchIdSchema).default((): SwitchId[] => ["sst", "contours"]),
    opacity: z.partialRecord(switchIdSchema, z.number().min(0).max(1)).default(() => ({})),
    surface: surfaceFieldSchema.default("sst"),
    subsurface: subsurfaceFieldSchema.default("temperature30"),
    /** In °C. Null fits the colors to the view. */
    surfaceRange: z.object({ low: z.number(), high: z.number() }).nullable().default(null),
  }),
);

/** The layers that are switched on and that this user may see. */
export function useShownLayers(): SwitchId[] {
  const shown = useStore(layersState, (state) => state.shown);
  const isPro = useIsPro();
  return useMemo(() => shown.filter((id) => isPro || !SWITCHES[id].isPremium), [shown, isPro]);
}

/** 0 for a layer that is off or locked. */
export function useLayerOpacity(id: SwitchId): number {
  const opacity = useStore(layersState, (state) => state.opacity[id] ?? SWITCHES[id].opacity);
  return useShownLayers().includes(id) ? opacity : 0;
}

/** Observed passes, or the cloud-free estimate if the user has chosen it. */
export function useSurfaceField(): SurfaceField {
  return useStore(layersState, ({ surface }) => surface);
}
