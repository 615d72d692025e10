import { IconButton } from "@/ui/Button";
import type { IconName } from "@/ui/Icon";
import { layout, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { View } from "react-native";

interface Step {
  label: string;
  icon: IconName;
  disabled: boolean;
  onPress(): void;
}

interface Props {
  value: string;
  caption: string;
  down: Step;
  up: Step;
}

/** A value with a down and an up button, which are easier than a slider for wet hands. */
export function Stepper({ value, caption, down, up }: Props) {
  return (
    <Row>
      <IconButton kind="soft" {...down} />
      <View aria-live="polite" style={layout.fill}>
        <Text variant="smallFigure" style={layout.centerText}>
          {value}
        </Text>
        <Text variant="small" color="muted" style={layout.centerText}>
          {caption}
        </Text>
      </View>
      <IconButton kind="soft" {...up} />
    </Row>
  );
}
