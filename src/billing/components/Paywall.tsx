import { useEntitlement } from "@/access/entitlement";
import { askStore } from "@/billing/store";
import { describeTerms } from "@/billing/wording";
import { RegionCoverage } from "@/chart/components/RegionCoverage";
import { isServed } from "@/chart/coverage";
import { useServedRegionIds } from "@/ocean";
import { useHomePort } from "@/preferences/ports";
import { useIsOnline } from "@/services/connection";
import type { StoreBilling } from "@/services/storeBilling";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Notice } from "@/ui/Notice";
import { layout, Row } from "@/ui/Row";
import { closeSheet, Screen } from "@/ui/Screen";
import { MAX_TEXT_SCALE, Text } from "@/ui/Text";
import { SPACE, TOUCH, useIsShort } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { isTrialUnused } from "@core/account/entitlement";
import type { BillingPeriod } from "@core/account/plans";
import { nearestRegion } from "@core/geo/regions";
import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import pTimeout from "p-timeout";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { PlanCard } from "./PlanCard";
import { PlanChoice } from "./PlanChoice";
import { ProFeatures } from "./ProFeatures";
import { OtherPurchaseButtons, SubscribeButton, usePurchase } from "./PurchaseButtons";

const LINKS = { Terms: "/terms", Privacy: "/privacy" } as const;

const OFFERS_TIMEOUT_MS = 12_000;

export function Paywall() {
  const [plan, setPlan] = useState<BillingPeriod>("yearly");
  const { data: offers = [], isFetching, isError, refetch } = useOffers();
  const offer = offers.find((other) => other.plan === plan);
  const withTrial = isTrialUnused(useEntitlement()) && offer?.hasTrial === true;
  const terms = describeTerms(plan, offer?.price, withTrial);
  const isOnline = useIsOnline();
  const region = nearestRegion(useHomePort());
  const servedIds = useServedRegionIds();
  const purchase = usePurchase();
  // On a short phone only the price and its button are pinned, or there would be no room to read.
  const isShort = useIsShort();

  const otherWays = <OtherPurchaseButtons plan={plan} purchase={purchase} />;
  const deal = (
    <>
      <Text
        variant="small"
        color="muted"
        style={layout.centerText}
        maxFontSizeMultiplier={MAX_TEXT_SCALE.button}
      >
        <Text variant="smallStrong" maxFontSizeMultiplier={MAX_TEXT_SCALE.button}>
          {terms.lead}
        </Text>{" "}
        {isShort ? terms.renewal : `${terms.renewal} ${terms.deadline}`}
      </Text>
      <SubscribeButton plan={plan} purchase={purchase} isOnSale={offer !== undefined} />
      {!isShort && otherWays}
    </>
  );

  return (
    <Screen kind="sheet" title="Blueseam Pro" footer={deal}>
      {!isServed(region, servedIds) && (
        <Notice tone="caution" lead="Pro’s layers would be empty off your home port.">
          {`Blueseam serves no ocean data there (${region.name}).`}
        </Notice>
      )}
      {!isOnline && (
        <Notice tone="caution" lead="Offline.">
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
      <Card>
        <Text variant="smallStrong">{`Your waters: ${region.name}`}</Text>
        <RegionCoverage region={region} />
      </Card>
      <PlanChoice offers={offers} isLoading={isFetching} value={plan} onChange={setPlan} />
      {isShort && (
        <>
          <Text variant="small" color="muted" style={layout.centerText}>
            {terms.deadline}
          </Text>
          {otherWays}
        </>
      )}
      <LegalLinks />
    </Screen>
  );
}

function LegalLinks() {
  return (
    <Row style={styles.links}>
      {Object.entries(LINKS).map(([label, path]) => (
        <Touchable key={path} role="link" style={styles.link} onPress={() => router.navigate(path)}>
          <Text variant="smallStrong" color="accent">
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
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
