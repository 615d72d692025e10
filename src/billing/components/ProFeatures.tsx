import { SeamPicture } from "@/account/components/SeamPicture";
import { Card } from "@/ui/Card";
import { IconBadge } from "@/ui/IconBadge";
import { layout, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { useIsShort } from "@/ui/theme";
import { StyleSheet, View } from "react-native";

const FEATURES = [
  {
    icon: "vector-curve",
    lead: "Temperature and color breaks.",
    text: "Chlorophyll, clarity, hyperspectral.",
  },
  {
    icon: "waves-arrow-right",
    lead: "Currents and salinity.",
    text: "And the temperature at the depth you fish.",
  },
  {
    icon: "fish",
    lead: "Heatmaps and WaterMatch.",
    text: "See where the water suits your fish.",
  },
  {
    icon: "text-box-outline",
    lead: "Full AI reports.",
    text: "Water and structure, where to work, and safety notes.",
  },
] as const;

export function ProFeatures() {
  return (
    <Card style={styles.card}>
      {!useIsShort() && (
        <View style={styles.picture}>
          <SeamPicture />
        </View>
      )}
      <View style={styles.list}>
        {FEATURES.map(({ icon, lead, text }) => (
          <Row key={lead} gap="md">
            <IconBadge icon={icon} />
            <Text variant="small" color="muted" style={layout.fill}>
              <Text variant="smallStrong">{lead}</Text> {text}
            </Text>
          </Row>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0, gap: 0, overflow: "hidden" },
  // Takes whatever height the sheet has to spare.
  picture: { flexGrow: 1, minHeight: 92 },
  list: { padding: 14, gap: 10 },
});
