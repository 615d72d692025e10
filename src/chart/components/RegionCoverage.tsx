import { describeCoverage } from "@/chart/coverage";
import { useLegalAreas } from "@/chart/legalAreas";
import { useServedRegionIds } from "@/ocean";
import { Icon } from "@/ui/Icon";
import { layout, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { SPACE } from "@/ui/theme";
import type { Region } from "@core/geo/regions";
import { StyleSheet, View } from "react-native";

const LINES = [
  { part: "has", icon: "check", color: "muted" },
  { part: "limits", icon: "blur", color: "muted" },
  { part: "lacks", icon: "alert-outline", color: "caution" },
] as const;

/** What a region has and lacks, in up to three lines. */
export function RegionCoverage({ region }: { region: Region }) {
  const coverage = describeCoverage(region, useServedRegionIds(), useLegalAreas());
  return (
    <View style={styles.lines}>
      {LINES.filter(({ part }) => coverage[part]).map(({ part, icon, color }) => (
        <Row key={part} style={styles.line}>
          <Icon name={icon} color={color} size={19} />
          <Text variant="small" color={color} style={layout.fill}>
            {coverage[part]}
          </Text>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: SPACE.xs },
  line: { alignItems: "flex-start" },
});
