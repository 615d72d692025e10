import { useEntitlement, useIsPro } from "@/access/entitlement";
import { useOpenPurchase } from "@/billing/hooks/useOpenPurchase";
import { subscriptions } from "@/billing/subscriptions";
import { describeSubscription, describeUpgrade } from "@/billing/wording";
import { useNow } from "@/services/useNow";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { IconBadge } from "@/ui/IconBadge";
import { layout, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { SPACE, usePalette } from "@/ui/theme";
import { secondTrialAt } from "@core/account/entitlement";
import { router, useFocusEffect } from "expo-router";
import { View } from "react-native";
import { ManageButton } from "./ManageButton";

const checkPlan = () => void subscriptions.getEntitlement();

export function PlanCard() {
  const lit = { ink: "onAccent", fill: usePalette().accent } as const;
  const entitlement = useEntitlement();
  const isPro = useIsPro();
  const now = useNow();
  const openPurchase = useOpenPurchase();
  const { title, text } = (!isPro && openPurchase) || describeSubscription(entitlement, isPro, now);
  const managed =
    secondTrialAt(entitlement, now) ?? (isPro || entitlement?.willRenew ? entitlement : null);
  useFocusEffect(checkPlan);
  return (
    <Card role="region" aria-label="Your plan" style={{ gap: SPACE.md }}>
      <Row gap="md">
        <IconBadge icon="star-four-points" size="medium" {...(isPro && lit)} />
        <View style={layout.fill}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="small" color="muted">
            {text}
          </Text>
        </View>
      </Row>
      {managed && (
        <ManageButton seller={managed.seller} plan={managed.plan} label="Manage subscription" />
      )}
      {!isPro && !openPurchase && (
        <Button
          kind="soft"
          label={describeUpgrade(entitlement)}
          onPress={() => router.navigate("/paywall")}
        />
      )}
    </Card>
  );
}
