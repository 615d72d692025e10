import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon, type IconName } from "./Icon";
import type { ColorRole } from "./palettes";
import { layout } from "./Row";
import { Text } from "./Text";
import { RADIUS, SPACE, TOUCH, useIsCramped, usePalette } from "./theme";
import { Touchable } from "./Touchable";

const TONES = {
  info: { ink: "accent", fill: "accentSoft", icon: "information-outline" },
  good: { ink: "good", fill: "goodSoft", icon: "check-circle-outline" },
  caution: { ink: "caution", fill: "cautionSoft", icon: "alert-outline" },
  error: { ink: "danger", fill: "dangerSoft", icon: "alert-circle-outline" },
} satisfies Record<string, { ink: ColorRole; fill: ColorRole; icon: IconName }>;

export interface Action {
  label: string;
  onPress(): void;
}

interface Props {
  tone: keyof typeof TONES;
  /** Bold words that open the text. */
  lead?: string;
  action?: Action;
  children?: ReactNode;
}

export function Notice({ tone, lead, action, children }: Props) {
  const { ink, fill, icon } = TONES[tone];
  const isCramped = useIsCramped();
  return (
    <View
      role={tone === "error" ? "alert" : undefined}
      style={[styles.notice, { backgroundColor: usePalette()[fill] }]}
    >
      {!isCramped && <Icon name={icon} color={ink} size={22} />}
      <View style={layout.fill}>
        <Text variant="small" color={ink}>
          {lead !== undefined && <Text variant="smallStrong" color={ink}>{`${lead} `}</Text>}
          {children}
        </Text>
        {action && (
          <Touchable style={styles.action} onPress={action.onPress}>
            <Text variant="smallStrong" color={ink} style={styles.link}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", gap: SPACE.sm, padding: SPACE.md, borderRadius: RADIUS.field },
  action: { minHeight: TOUCH.least, justifyContent: "center", marginBottom: -SPACE.sm },
  link: { textDecorationLine: "underline" },
});
