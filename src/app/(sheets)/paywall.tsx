import { AwaitingPro } from "@/billing/components/AwaitingPro";
import { Paywall } from "@/billing/components/Paywall";
import { useIsPurchasing } from "@/billing/components/PurchaseButtons";
import { Subscribed } from "@/billing/components/Subscribed";
import { useIsPro } from "@/billing/entitlement";
import { useOpenPurchase } from "@/billing/hooks/useOpenPurchase";
import { dropWaitingAction } from "@/billing/proGate";
import { useEffect } from "react";

export default function PaywallSheet() {
  const isPro = useIsPro();
  const isPurchasing = useIsPurchasing();
  const openPurchase = useOpenPurchase();
  useEffect(() => dropWaitingAction, []);
  if (isPro) return <Subscribed />;
  return openPurchase && !isPurchasing ? <AwaitingPro /> : <Paywall />;
}
