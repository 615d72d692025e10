import { askStore } from "@/billing/store";
import type { StoreBilling } from "@/services/storeBilling";
import { useQuery } from "@tanstack/react-query";
import pTimeout from "p-timeout";

const PATIENCE_MS = 12_000;

async function listOffers(store: StoreBilling) {
  const offers = await pTimeout(store.offers(), { milliseconds: PATIENCE_MS });
  if (offers.length === 0) throw new Error("The store lists none of our products.");
  return offers;
}

export function useOffers() {
  return useQuery({ queryKey: ["offers"], queryFn: () => askStore(listOffers), gcTime: 0 });
}
