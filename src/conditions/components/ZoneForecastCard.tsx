import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";
import { CHECK_WEATHER, type Part, type ZoneForecast } from "@core/conditions";
import { useState } from "react";
import { PartCard } from "./PartCard";

/** How many periods show before "Show all": enough for tomorrow, and for a bar's seas and ebbs. */
const FIRST_PERIODS = 4;

interface Props {
  title: string;
  subtitle?: string;
  part: Part<ZoneForecast>;
  zone: string;
}

export function ZoneForecastCard(props: Props) {
  const [isWhole, setIsWhole] = useState(false);
  return (
    <PartCard {...props} stamp={({ issuedAt }) => ["Issued", issuedAt]} advice={CHECK_WEATHER}>
      {({ headlines, periods }) => (
        <>
          {headlines.map((headline) => (
            <Notice key={headline} tone="caution" lead={headline} />
          ))}
          {(isWhole ? periods : periods.slice(0, FIRST_PERIODS)).map(({ name, text }, index) => (
            <Text key={index} variant="small">
              {name !== null && <Text variant="smallStrong">{name}: </Text>}
              {text}
            </Text>
          ))}
          {periods.length > FIRST_PERIODS && (
            <Button
              kind="plain"
              label={isWhole ? "Show less" : "Show all"}
              trailingIcon={isWhole ? "chevron-up" : "chevron-down"}
              onPress={() => setIsWhole(!isWhole)}
            />
          )}
        </>
      )}
    </PartCard>
  );
}
