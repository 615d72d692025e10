import { ActivityIndicator, View } from "react-native";
import { Button } from "./Button";
import { Icon, type IconName } from "./Icon";
import type { Action } from "./Notice";
import { layout } from "./Row";
import { Text } from "./Text";
import { RADIUS, SPACE, themedStyles, usePalette } from "./theme";

interface Props {
  icon: IconName;
  title: string;
  /** What to do next. */
  message?: string;
  action?: Action;
}

export function EmptyState({ icon, title, message, action }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.center}>
      <View style={styles.badge}>
        <Icon name={icon} color="accent" size={40} />
      </View>
      <Text variant="heading" style={layout.centerText}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="muted" style={layout.centerText}>
          {message}
        </Text>
      )}
      {action && <Button {...action} />}
    </View>
  );
}

export function Loading({ label }: { label: string }) {
  return (
    <View style={useStyles().center}>
      <ActivityIndicator aria-label={label} color={usePalette().accent} />
      <Text variant="small" color="muted">
        {label}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  center: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.md,
    padding: SPACE.xl,
  },
  badge: { padding: 20, borderRadius: RADIUS.round, backgroundColor: palette.accentSoft },
}));
