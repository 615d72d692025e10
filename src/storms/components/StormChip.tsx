import type { StormWords } from "@/storms/wording";
import { Icon, type IconName } from "@/ui/Icon";
import type { ColorRole } from "@/ui/palettes";
import { layout, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { floatingLook, RADIUS, SPACE, TOUCH, usePalette } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { StyleSheet, View } from "react-native";

/** Quiet is plain and never green, since nothing is colored to mean safe. No data looks like a gap. */
const TONES: Record<StormWords["tone"], { ink: ColorRole; fill: ColorRole; icon: IconName }> = {
  close: { ink: "danger", fill: "dangerSoft", icon: "flash-alert" },
  strike: { ink: "caution", fill: "cautionSoft", icon: "flash" },
  quiet: { ink: "text", fill: "floating", icon: "flash-outline" },
  unknown: { ink: "text", fill: "gap", icon: "texture-box" },
};

export function StormChip({ words, onPress }: { words: StormWords; onPress?(): void }) {
  const palette = usePalette();
  const { ink, fill, icon } = TONES[words.tone];
  const chip = (
    <Row gap="xs" style={[styles.chip, floatingLook(palette), { backgroundColor: palette[fill] }]}>
      <Icon name={icon} color={ink} size={22} />
      <View style={layout.shrink}>
        <Text variant="smallFigure" color={ink}>
          {words.title}
        </Text>
        {words.details.map((detail, line) => (
          <Text key={line} variant="small" color={ink}>
            {detail}
          </Text>
        ))}
      </View>
    </Row>
  );
  return (
    <View role="status" aria-label="Storm tracker" style={styles.frame}>
      {onPress ? <Touchable onPress={onPress}>{chip}</Touchable> : chip}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { maxWidth: "100%" },
  chip: {
    minHeight: TOUCH.least,
    paddingVertical: SPACE.xs,
    paddingLeft: SPACE.sm,
    paddingRight: SPACE.md,
    borderRadius: RADIUS.card,
  },
});
