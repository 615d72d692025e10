import { Paywall } from "@/billing/components/Paywall";
import { Subscribed } from "@/billing/components/Subscribed";
import { useIsPro } from "@/billing/entitlement";

export default function PaywallSheet() {
  return useIsPro() ? <Subscribed /> : <Paywall />;
}
