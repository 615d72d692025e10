import { useNow } from "@/services/useNow";
import { Text } from "@/ui/Text";
import {
  alertsDuring,
  CHECK_WEATHER,
  formatAlertTimes,
  levelOfHeadline,
  type MarineReport,
} from "@core/conditions";
import { View } from "react-native";
import { PartCard, Unavailable } from "./PartCard";

export function AlertsCard({ part, zone }: { part: MarineReport["alerts"]; zone: string }) {
  const now = useNow();
  const alerts = alertsDuring(part, { start: now, end: Infinity });
  return (
    <PartCard
      title="Marine alerts"
      part={part}
      zone={zone}
      stamp={(_data, fetchedAt) => ["Checked", fetchedAt]}
      advice={CHECK_WEATHER}
    >
      {({ isComplete }) => {
        if (alerts.length === 0) {
          const isKnown = isComplete && part.status === "current";
          return isKnown ? (
            <Text>None issued for these waters.</Text>
          ) : (
            <Unavailable advice={CHECK_WEATHER} />
          );
        }
        return alerts.map((alert, index) => (
          <View key={index}>
            <Text
              variant="bodyStrong"
              color={levelOfHeadline(alert.event) === "warning" ? "danger" : "caution"}
            >
              {alert.event} {formatAlertTimes(alert, now, zone)}
            </Text>
            <Text variant="small" color="muted">
              {alert.area}
            </Text>
            <Text variant="small">{alert.description}</Text>
          </View>
        ));
      }}
    </PartCard>
  );
}
