import { CheckoutPage } from "@/billing/components/CheckoutPage";
import { Screen } from "@/ui/Screen";
import { errandSchema } from "@core/api/billing";
import { Redirect, useLocalSearchParams } from "expo-router";

export default function CheckoutSheet() {
  const { data: errand } = errandSchema.safeParse(useLocalSearchParams().errand);
  if (!errand) return <Redirect href="/paywall" />;
  const title = errand === "manage" ? "Subscription" : "Checkout";
  return (
    <Screen kind="sheet" title={title} scrolls={false}>
      <CheckoutPage errand={errand} />
    </Screen>
  );
}
