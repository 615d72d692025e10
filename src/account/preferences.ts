import { savedAccountState } from "@/services/accountState";
import { useStore } from "@/services/useStore";
import { DEFAULT_UNITS, type Units, unitsSchema } from "@core/units";
import { z } from "zod";

export const preferencesState = savedAccountState(
  "preferences",
  z.object({
    units: unitsSchema.default(() => ({ ...DEFAULT_UNITS })),
    homePortId: z.string().nullable().default(null),
    lastPortId: z.string().nullable().default(null),
  }),
);

export function useUnits(): Units {
  return useStore(preferencesState, ({ units }) => units);
}

export function changeUnits(change: Partial<Units>): void {
  Object.assign(preferencesState.units, change);
}

export function chooseHomePort(id: string): void {
  Object.assign(preferencesState, { homePortId: id, lastPortId: null });
}
