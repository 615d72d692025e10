import { useCheckout } from "@/billing/hooks/useCheckout";
import { getServices } from "@/services";
import { explainError } from "@/services/api";
import { EmptyState, Loading } from "@/ui/EmptyState";
import { RADIUS, SPACE } from "@/ui/theme";
import { CHECKOUT_DONE, type Errand } from "@core/api/billing";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

export function CheckoutPage({ errand }: { errand: Errand }) {
  const { WebPage } = getServices();
  const { address, confirmation, finish } = useCheckout(errand);
  const [hasFailed, setHasFailed] = useState(false);
  const reopen = () => void address.refetch().then(() => setHasFailed(false));

  if (confirmation.isPending) return <Loading label="Confirming your subscription" />;
  if (confirmation.isSuccess) {
    return (
      <EmptyState
        icon="timer-sand"
        title="Not confirmed yet"
        message="Pro starts as soon as the checkout confirms your payment. There is no need to pay again."
        action={{ label: "Check again", onPress: finish }}
      />
    );
  }
  if (address.isFetching || address.data === null) return <Loading label="Opening the checkout" />;
  if (!address.data || address.isError || hasFailed) {
    return (
      <EmptyState
        icon="web-off"
        title="The checkout did not open"
        message={address.error ? explainError(address.error) : "Check your signal."}
        action={{ label: "Try again", onPress: reopen }}
      />
    );
  }
  return (
    <View style={styles.frame}>
      <WebPage
        url={address.data.url}
        label="Checkout"
        onMessage={(text) => text === CHECKOUT_DONE && finish()}
        onLoadError={() => setHasFailed(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, marginBottom: SPACE.lg, borderRadius: RADIUS.card, overflow: "hidden" },
});
