import { PLAN_WORDS } from "@/billing/wording";
import type { StoreOffer } from "@/services/storeBilling";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { RADIUS, SPACE, themedStyles, useIsCramped, usePalette } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { type BillingPeriod, PLANS, yearlySavingPercent } from "@core/account/plans";
import { ActivityIndicator } from "react-native";

interface Props {
  offers: readonly StoreOffer[];
  isLoading: boolean;
  value: BillingPeriod;
  onChange(plan: BillingPeriod): void;
}

export function PlanChoice({ offers, isLoading, value, onChange }: Props) {
  const styles = useStyles();
  const palette = usePalette();
  const isCramped = useIsCramped();
  const saving = yearlySavingPercent(offers);
  return (
    <Row wrap role="radiogroup" aria-label="Plan" style={styles.plans}>
      {PLANS.map((plan) => {
        const { name, period } = PLAN_WORDS[plan];
        const isChosen = plan === value;
        return (
          <Touchable
            key={plan}
            role="radio"
            aria-checked={isChosen}
            style={[styles.plan, isCramped && styles.ownLine, isChosen && styles.chosen]}
            onPress={() => onChange(plan)}
          >
            <Row spread>
              <Text variant="bodyStrong">{name}</Text>
              <Icon
                name={isChosen ? "check-circle" : "circle-outline"}
                color={isChosen ? "accent" : "outline"}
                size={22}
              />
            </Row>
            {isLoading ? (
              <ActivityIndicator aria-hidden color={palette.accent} style={styles.wait} />
            ) : (
              <Text variant="figure">
                {offers.find((offer) => offer.plan === plan)?.price ?? "—"}
              </Text>
            )}
            <Row wrap spread gap="xs">
              <Text variant="small" color="muted">{`a ${period}`}</Text>
              {plan === "yearly" && saving > 0 && (
                <Text variant="smallStrong" color="good">{`Save ${saving}%`}</Text>
              )}
            </Row>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  plans: { alignItems: "stretch" },
  plan: {
    flexGrow: 1,
    flexBasis: 130,
    paddingHorizontal: SPACE.md,
    paddingVertical: 10,
    borderWidth: 2,
    borderRadius: RADIUS.card,
    borderColor: palette.surface,
    backgroundColor: palette.surface,
  },
  ownLine: { flexBasis: "100%" },
  chosen: { borderColor: palette.accent },
  wait: { height: 28, alignSelf: "flex-start" },
}));
