import { Switch } from "react-native";
import { ListRow } from "./ListRow";
import { usePalette, useThemeName } from "./theme";

interface Props {
  /** For screen readers; the row around it shows the words. */
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function Toggle({ label, value, onChange }: Props) {
  const palette = usePalette();
  const light = useThemeName() === "day" ? palette.surface : palette.text;
  // The browser's switch colors its thumb separately when it is on.
  const thumb = { thumbColor: light, activeThumbColor: light };
  return (
    <Switch
      // Native controls do not read aria props.
      accessibilityLabel={label}
      aria-label={label}
      value={value}
      onValueChange={onChange}
      hitSlop={12}
      trackColor={{ false: palette.outline, true: palette.accent }}
      {...thumb}
    />
  );
}

export function ToggleRow({ detail, ...toggle }: Props & { detail?: string }) {
  return <ListRow title={toggle.label} detail={detail} trailing={<Toggle {...toggle} />} />;
}
