import NativeSlider from "@react-native-community/slider";
import { TOUCH, usePalette } from "./theme";

interface Props {
  label: string;
  /** The value as a screen reader says it. */
  valueText: string;
  value: number;
  min: number;
  max: number;
  step: number;
  onChange(value: number): void;
  onDragChange?(isDragging: boolean): void;
}

/** A slider that fills the free width of its row. */
export function Slider({ label, valueText, value, min, max, step, onChange, onDragChange }: Props) {
  const palette = usePalette();
  return (
    <NativeSlider
      // Native controls do not read aria props.
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      aria-label={label}
      aria-valuetext={valueText}
      aria-valuenow={value}
      aria-valuemin={min}
      aria-valuemax={max}
      style={{ flex: 1, height: TOUCH.least }}
      // Counted from the low end, because the library takes a value of 0 for no value.
      value={value - min}
      maximumValue={max - min}
      step={step}
      tapToSeek
      minimumTrackTintColor={palette.accent}
      maximumTrackTintColor={palette.outline}
      thumbTintColor={palette.accent}
      onValueChange={(offset) => onChange(min + offset)}
      onSlidingStart={() => onDragChange?.(true)}
      onSlidingComplete={() => onDragChange?.(false)}
    />
  );
}
