import { SeamPicture } from "@/account/components/SeamPicture";
import { Card } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { layout, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { RADIUS, themedStyles, useThemeName } from "@/ui/theme";
import { View } from "react-native";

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
  const styles = useStyles();
  const isDay = useThemeName() === "day";
  return (
    <Card style={styles.card}>
      <View style={[styles.picture, !isDay && styles.dimmed]}>
        <SeamPicture />
      </View>
      <View style={styles.list}>
        {FEATURES.map(({ icon, lead, text }) => (
          <Row key={lead} gap="md">
            <View style={styles.badge}>
              <Icon name={icon} color="accent" size={22} />
            </View>
            <Text variant="small" color="muted" style={layout.fill}>
              <Text variant="smallStrong">{lead}</Text> {text}
            </Text>
          </Row>
        ))}
      </View>
    </Card>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { flexGrow: 1, padding: 0, gap: 0, overflow: "hidden" },
  // Takes whatever height the sheet has to spare.
  picture: { flexGrow: 1, minHeight: 92 },
  dimmed: { opacity: 0.55 },
  list: { padding: 14, gap: 10 },
  badge: { padding: 7, borderRadius: RADIUS.round, backgroundColor: palette.accentSoft },
}));
