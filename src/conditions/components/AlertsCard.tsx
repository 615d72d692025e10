import { useNow } from "@/services/useNow";
import { Card } from "@/ui/Card";
import { Text } from "@/ui/Text";
import type { Country } from "@core/chart";
import {
  abroadCaution,
  alertsDuring,
  CHECK_WEATHER,
  formatAlertTimes,
  levelOfHeadline,
  type MarineReport,
} from "@core/conditions";
import { View } from "react-native";
import { PartCard, Unavailable } from "./PartCard";

const TITLE = "Marine alerts";

export function AlertsCard({ report, zone }: { report: MarineReport; zone: string }) {
  const { alerts: part, abroad } = report;
  const now = useNow();
  const alerts = alertsDuring(part, { start: now, end: Infinity });
  if (abroad?.isAll && alerts.length === 0) {
    return (
      <Card role="region" aria-label={TITLE} title={TITLE}>
        <Abroad country={abroad.country} />
      </Card>
    );
  }
  return (
    <PartCard
      title={TITLE}
      part={part}
      zone={zone}
      stamp={(_data, fetchedAt) => ["Checked", fetchedAt]}
      advice={CHECK_WEATHER}
      footer={abroad && <Abroad country={abroad.country} />}
    >
      {({ isComplete, lacksOnlyAbroad }) => {
        if (alerts.length === 0) {
          const isKnown = (isComplete || lacksOnlyAbroad) && part.status === "current";
          return isKnown ? (
            <Text>{`None issued for ${abroad ? "the US part of " : ""}these waters.`}</Text>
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

function Abroad({ country }: { country: Country }) {
  const { lead, text } = abroadCaution(country);
  return <Unavailable lead={lead} advice={text} />;
}
