import { useIsPro } from "@/access/entitlement";
import { useUnits } from "@/preferences";
import { formatOrigin, type PointSamples, readingsOf } from "@/scoring/readings";
import { useNow } from "@/services/useNow";
import { ListRow } from "@/ui/ListRow";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { LAYERS } from "@core/ocean/layers";
import { router } from "expo-router";
import { View } from "react-native";

/** Every value that the user may see, each with its source and age. */
export function ReadingList({ samples }: { samples: PointSamples }) {
  const isPro = useIsPro();
  const now = useNow();
  const readings = readingsOf(samples, useUnits()).filter(
    ({ sample }) => isPro || !LAYERS[sample.layerId].isPremium,
  );
  return (
    <>
      {readings.map(({ label, text, sample }) => {
        const origin = formatOrigin(sample, now);
        return (
          <View
            key={label}
            accessible
            role="group"
            aria-label={[label, text, origin].filter(Boolean).join(", ")}
          >
            <Row spread wrap gap="xs">
              <Text variant="smallStrong">{label}</Text>
              <Text variant="smallFigure">{text}</Text>
            </Row>
            {origin && (
              <Text variant="small" color="muted">
                {origin}
              </Text>
            )}
          </View>
        );
      })}
      {!isPro && (
        <ListRow
          icon="lock-outline"
          title="See what makes the score"
          detail="Pro adds each factor, water color, currents and deep temperatures."
          onPress={() => router.push("/paywall")}
        />
      )}
    </>
  );
}
