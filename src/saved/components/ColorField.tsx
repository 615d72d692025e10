import { Icon } from "@/ui/Icon";
import { MARK_COLOR_NAMES, useMarkColor } from "@/ui/markColors";
import { Text } from "@/ui/Text";
import { RADIUS, SPACE, TOUCH } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { StyleSheet, View } from "react-native";

interface Props {
  value: string;
  onChange(name: string): void;
}

export function ColorField(props: Props) {
  return (
    <View>
      <Text variant="small" color="muted">
        Color
      </Text>
      <View role="radiogroup" aria-label="Color" style={styles.swatches}>
        {MARK_COLOR_NAMES.map((name) => (
          <Swatch key={name} name={name} {...props} />
        ))}
      </View>
    </View>
  );
}

function Swatch({ name, value, onChange }: Props & { name: string }) {
  const backgroundColor = useMarkColor(name);
  return (
    <Touchable
      role="radio"
      aria-label={name}
      aria-checked={name === value}
      style={styles.target}
      onPress={() => onChange(name)}
    >
      <View style={[styles.swatch, { backgroundColor }]}>
        {name === value && <Icon name="check-bold" color="halo" size={20} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  swatches: {
    flexDirection: "row",
    justifyContent: "space-between",
    maxWidth: 360,
    marginHorizontal: -SPACE.xs,
  },
  target: { width: TOUCH.least, height: TOUCH.least, padding: SPACE.xs },
  swatch: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: RADIUS.round },
});
