import { useIsPro } from "@/access/entitlement";
import { dropWaitingAction } from "@/access/proGate";
import { AwaitingPro } from "@/billing/components/AwaitingPro";
import { Paywall, Subscribed } from "@/billing/components/Paywall";
import { useIsPurchasing } from "@/billing/components/PurchaseButtons";
import { useOpenPurchase } from "@/billing/hooks/useOpenPurchase";
import { useEffect } from "react";

export default function PaywallSheet() {
  const isPro = useIsPro();
  const isPurchasing = useIsPurchasing();
  const openPurchase = useOpenPurchase();
  useEffect(() => dropWaitingAction, []);
  if (isPro) return <Subscribed />;
  return openPurchase && !isPurchasing ? <AwaitingPro /> : <Paywall />;
}
