import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Button } from "./Button";
import { type IconName } from "./Icon";
import { IconBadge } from "./IconBadge";
import type { Action } from "./Notice";
import { layout } from "./Row";
import { Text } from "./Text";
import { SPACE, useIsNarrow, usePalette } from "./theme";

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  action?: Action;
  /** Shown under the action, such as a secondary button. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, action, children }: Props) {
  // The picture and the margins would push what to do next off a small screen.
  const isNarrow = useIsNarrow();
  return (
    <View style={[styles.center, isNarrow && styles.tight]}>
      {!isNarrow && <IconBadge icon={icon} size="large" />}
      <Text variant="heading" style={layout.centerText}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="muted" style={layout.centerText}>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

export function Loading({ label }: { label: string }) {
  return (
    <View style={styles.center}>
      <ActivityIndicator accessibilityLabel={label} color={usePalette().accent} />
      <Text variant="small" color="muted" style={layout.centerText}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  center: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.md,
    padding: SPACE.xl,
  },
  tight: { paddingHorizontal: 0, paddingVertical: SPACE.sm },
  action: { minWidth: 168 },
});
