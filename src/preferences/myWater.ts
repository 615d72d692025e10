import { isPro, useIsPro } from "@/access/entitlement";
import { useAccount } from "@/services/session";
import { useRecord } from "@/sync";
import type { MyWater, OwnRanges, SpeciesId } from "@core/species";
import { pickBy } from "es-toolkit/object";
import { router } from "expo-router";
import { readSettings, saveSettings } from "./settings";

/** The ranges that the account holds. They outlast Pro, so score with `useMyWater` instead. */
export function useKeptRanges(): MyWater | undefined {
  return useRecord("settings", useAccount()?.uid)?.myWater ?? undefined;
}

/** The angler's own ranges while they count, which is only with Pro. */
export function useMyWater(): MyWater | undefined {
  const kept = useKeptRanges();
  return useIsPro() ? kept : undefined;
}

/**
 * As `useMyWater`, to send with a request. The server then scores as this phone does,
 * even before a change has synced.
 */
export function readMyWater(): MyWater | undefined {
  return (isPro() && readSettings()?.myWater) || undefined;
}

/** Replaces the own ranges of a stock (see `stockIdOf`); none resets it. It needs no signal, and rejects with words for the user. */
export function saveOwnRanges(stockId: string, ranges: OwnRanges): Promise<void> {
  const { [stockId]: _replaced, ...myWater } = readSettings()?.myWater ?? {};
  const own = pickBy(ranges, Boolean);
  return saveSettings({
    myWater: Object.keys(own).length > 0 ? { ...myWater, [stockId]: own } : myWater,
  });
}

/** Opens the editor for a species' ranges. */
export function openMyWater(speciesId: SpeciesId): void {
  router.navigate({ pathname: "/my-water/[speciesId]", params: { speciesId } });
}
