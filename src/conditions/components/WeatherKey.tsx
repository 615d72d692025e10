import { WAVE_LINES, WAVE_STROKE, WIND_BARS } from "@/conditions/weatherMarks";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { usePalette } from "@/ui/theme";
import type { ReactNode } from "react";
import { Path, Rect, Svg } from "react-native-svg";

export function WeatherKey() {
  const palette = usePalette();
  return (
    <Row wrap gap="md" style={{ rowGap: 0 }} aria-hidden>
      {[...WIND_BARS].reverse().map(({ name, opacity }) => (
        <Entry key={name} name={name}>
          <Rect x={4} width={10} height={14} rx={2} fill={palette.accent} opacity={opacity} />
        </Entry>
      ))}
      {WAVE_LINES.map(({ name, color, dashes }) => (
        <Entry key={name} name={name}>
          <Path d="M 2 7 H 16" {...WAVE_STROKE} stroke={palette[color]} strokeDasharray={dashes} />
        </Entry>
      ))}
    </Row>
  );
}

function Entry({ name, children }: { name: string; children: ReactNode }) {
  return (
    <Row gap="xs">
      <Svg width={18} height={14}>
        {children}
      </Svg>
      <Text variant="small" color="muted">
        {name}
      </Text>
    </Row>
  );
}
