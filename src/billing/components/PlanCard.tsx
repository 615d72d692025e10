import { useEntitlement, useIsPro } from "@/billing/entitlement";
import { subscriptions } from "@/billing/subscriptions";
import { describePlan, describeUpgrade } from "@/billing/wording";
import { useNow } from "@/services/useNow";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { layout, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { RADIUS, SPACE, themedStyles } from "@/ui/theme";
import { router, useFocusEffect } from "expo-router";
import { View } from "react-native";
import { ManageButton } from "./ManageButton";

const checkPlan = () => void subscriptions.getEntitlement();

export function PlanCard() {
  const styles = useStyles();
  const entitlement = useEntitlement();
  const isPro = useIsPro();
  const { title, text } = describePlan(entitlement, isPro, useNow());
  useFocusEffect(checkPlan);
  return (
    <Card role="region" aria-label="Your plan" style={styles.card}>
      <Row gap="md">
        <View style={[styles.emblem, isPro && styles.lit]}>
          <Icon name="star-four-points" color={isPro ? "onAccent" : "accent"} size={28} />
        </View>
        <View style={layout.fill}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="small" color="muted">
            {text}
          </Text>
        </View>
      </Row>
      {entitlement && (isPro || entitlement.willRenew) && (
        <ManageButton seller={entitlement.seller} plan={entitlement.plan} />
      )}
      {!isPro && (
        <Button
          kind="soft"
          label={describeUpgrade(entitlement)}
          onPress={() => router.navigate("/paywall")}
        />
      )}
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { gap: SPACE.md },
  emblem: { padding: SPACE.md, borderRadius: RADIUS.round, backgroundColor: palette.accentSoft },
  lit: { backgroundColor: palette.accent },
}));
