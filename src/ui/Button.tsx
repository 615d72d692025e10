import { createContext, use } from "react";
import { ActivityIndicator } from "react-native";
import { Icon, type IconName } from "./Icon";
import type { ColorRole } from "./palettes";
import { MAX_TEXT_SCALE, Text } from "./Text";
import { floatingLook, RADIUS, SPACE, themedStyles, TOUCH, usePalette } from "./theme";
import { Touchable, type TouchableProps } from "./Touchable";

const INK = {
  primary: "onAccent",
  soft: "accent",
  plain: "accent",
  danger: "danger",
  strong: "onStrong",
  floating: "text",
} satisfies Record<string, ColorRole>;

/** True where buttons take the least room that a thumb allows, and one line each. */
export const CompactButtons = createContext(false);

interface Props extends Omit<TouchableProps, "children"> {
  label: string;
  kind?: keyof typeof INK;
  /** The color of the text and icons, in place of the kind's own. */
  color?: ColorRole;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

export function Button({
  label,
  kind = "primary",
  color = INK[kind],
  icon,
  trailingIcon,
  busy,
  disabled,
  style,
  ...props
}: Props) {
  const styles = useStyles();
  const palette = usePalette();
  const isCompact = use(CompactButtons);
  const iconSize = isCompact ? 20 : 22;
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.pill, isCompact && styles.compact, styles[kind], style]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[color]} />
      ) : (
        icon && <Icon name={icon} color={color} size={iconSize} />
      )}
      <Text
        variant={isCompact ? "smallStrong" : "bodyStrong"}
        numberOfLines={isCompact ? 1 : undefined}
        color={color}
        style={styles.label}
        maxFontSizeMultiplier={MAX_TEXT_SCALE.button}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} color={color} size={iconSize} />}
    </Touchable>
  );
}

type IconButtonProps = Omit<Props, "trailingIcon" | "busy"> & { icon: IconName };

/** A round button whose label is only spoken. */
export function IconButton({
  label,
  icon,
  kind = "plain",
  color = INK[kind],
  style,
  ...props
}: IconButtonProps) {
  const styles = useStyles();
  const isCompact = use(CompactButtons);
  const size = kind === "floating" && !isCompact ? TOUCH.control : TOUCH.least;
  return (
    <Touchable
      aria-label={label}
      style={[styles.round, { width: size, height: size }, styles[kind], style]}
      {...props}
    >
      <Icon name={icon} color={color} size={kind === "plain" ? 28 : 24} />
    </Touchable>
  );
}

export function CloseButton({ label = "Close", onPress }: { label?: string; onPress(): void }) {
  return <IconButton label={label} icon="close-circle" color="text" onPress={onPress} />;
}

const useStyles = themedStyles((palette) => ({
  pill: {
    minHeight: TOUCH.control,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.round,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
  },
  compact: { minHeight: TOUCH.least, paddingHorizontal: SPACE.md, gap: SPACE.xs },
  round: { borderRadius: RADIUS.round, alignItems: "center", justifyContent: "center" },
  label: { flexShrink: 1, textAlign: "center" },
  primary: { backgroundColor: palette.accent },
  soft: { backgroundColor: palette.accentSoft },
  plain: { minHeight: TOUCH.least },
  danger: { backgroundColor: palette.dangerSoft },
  strong: { ...floatingLook(palette), backgroundColor: palette.strong },
  floating: floatingLook(palette),
}));
