import { useEntitlement } from "@/access/entitlement";
import { askStore } from "@/billing/store";
import { describeTerms } from "@/billing/wording";
import { useIsOnline } from "@/services/connection";
import type { StoreBilling } from "@/services/storeBilling";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { layout, Row } from "@/ui/Row";
import { closeSheet, Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { SPACE, TOUCH, useIsShort } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { isTrialUnused } from "@core/account/entitlement";
import type { BillingPeriod } from "@core/account/plans";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import pTimeout from "p-timeout";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { PlanCard } from "./PlanCard";
import { PlanChoice } from "./PlanChoice";
import { ProFeatures } from "./ProFeatures";
import { PurchaseButtons } from "./PurchaseButtons";

const LINKS = { Terms: "/terms", Privacy: "/privacy" } as const;

const OFFERS_TIMEOUT_MS = 12_000;

export function Paywall() {
  const [plan, setPlan] = useState<BillingPeriod>("yearly");
  const { data: offers = [], isFetching, isError, refetch } = useOffers();
  const offer = offers.find((other) => other.plan === plan);
  const withTrial = isTrialUnused(useEntitlement()) && offer?.hasTrial === true;
  const terms = describeTerms(plan, offer?.price, withTrial);
  const isOnline = useIsOnline();

  // On a short phone the buttons scroll with the text, or they would leave no room to read it.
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

/** Takes the Paywall's place once the account has Pro. */
export function Subscribed() {
  return (
    <Screen kind="sheet" title="You have Pro" footer={<Button label="Done" onPress={closeSheet} />}>
      <ProFeatures />
      <PlanCard />
    </Screen>
  );
}

async function listOffers(store: StoreBilling) {
  const offers = await pTimeout(store.offers(), { milliseconds: OFFERS_TIMEOUT_MS });
  if (offers.length === 0) throw new Error("The store lists none of our products.");
  return offers;
}

function useOffers() {
  return useQuery({ queryKey: ["offers"], queryFn: () => askStore(listOffers), gcTime: 0 });
}

const styles = StyleSheet.create({
  links: { justifyContent: "center", marginVertical: -SPACE.sm },
  link: { minHeight: TOUCH.least, justifyContent: "center", paddingHorizontal: SPACE.md },
});
