import { useEntitlement } from "@/billing/entitlement";
import { useOffers } from "@/billing/hooks/useOffers";
import { describeTerms } from "@/billing/wording";
import { useIsOnline } from "@/services/connection";
import { Notice } from "@/ui/Notice";
import { layout, Row } from "@/ui/Row";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { SPACE, TOUCH, useIsShort } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { isTrialUnused } from "@core/entitlement";
import type { Plan } from "@core/plans";
import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { PlanChoice } from "./PlanChoice";
import { ProFeatures } from "./ProFeatures";
import { PurchaseButtons } from "./PurchaseButtons";

const LINKS = { Terms: "/terms", Privacy: "/privacy" };

export function Paywall() {
  const [plan, setPlan] = useState<Plan>("yearly");
  const { data: offers = [], isFetching, isError, refetch } = useOffers();
  const offer = offers.find((other) => other.plan === plan);
  const withTrial = isTrialUnused(useEntitlement()) && offer?.hasTrial === true;
  const terms = describeTerms(plan, offer?.price, withTrial);
  const isOnline = useIsOnline();

  // Pinned, the buttons would leave a small phone no room to read.
  const isPinned = !useIsShort();

  const deal = (
    <>
      <Text variant="small" color="muted" style={layout.centerText}>
        <Text variant="smallStrong">{terms.lead}</Text> {terms.text}
      </Text>
      <PurchaseButtons plan={plan} isOnSale={offer !== undefined} />
      <Row style={styles.links}>
        {Object.entries(LINKS).map(([label, path]) => (
          <Touchable
            key={path}
            role="link"
            style={styles.link}
            onPress={() => router.navigate(path)}
          >
            <Text variant="smallStrong" color="accent">
              {label}
            </Text>
          </Touchable>
        ))}
      </Row>
    </>
  );

  return (
    <Screen kind="sheet" title="Blueseam Pro" footer={isPinned ? deal : undefined}>
      {!isOnline && (
        <Notice tone="caution" lead="You are offline.">
          Subscribing needs a signal.
        </Notice>
      )}
      {isOnline && isError && (
        <Notice
          tone="error"
          lead="The store is not answering."
          action={{ label: "Try again", onPress: () => void refetch() }}
        >
          You can still subscribe on the web.
        </Notice>
      )}
      <ProFeatures />
      <PlanChoice offers={offers} isLoading={isFetching} value={plan} onChange={setPlan} />
      {!isPinned && deal}
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: { justifyContent: "center", marginVertical: -SPACE.sm },
  link: { minHeight: TOUCH.least, justifyContent: "center", paddingHorizontal: SPACE.md },
});
