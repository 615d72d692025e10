import { Switch } from "react-native";
import { usePalette } from "./theme";

interface Props {
  /** For screen readers; the row around it shows the words. */
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function Toggle({ label, value, onChange }: Props) {
  const palette = usePalette();
  // The browser's switch colors its thumb separately when it is on.
  const thumb = { thumbColor: palette.surface, activeThumbColor: palette.surface };
  return (
    <Switch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      hitSlop={12}
      trackColor={{ false: palette.outline, true: palette.accent }}
      {...thumb}
    />
  );
}
