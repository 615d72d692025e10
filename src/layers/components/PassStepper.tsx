import { usePasses } from "@/layers/hooks/usePasses";
import { showPass, useMapZone } from "@/ocean/timeline";
import { CloseButton, IconButton } from "@/ui/Button";
import { layout, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { counted } from "@core/format/units";
import { formatDayAndClock } from "@core/time";
import { useEffect } from "react";
import { View } from "react-native";

/** Steps back from the newest value of each cell through the single passes of the last 72 h. */
export function PassStepper({ onClose }: { onClose(): void }) {
  const { passes, pass } = usePasses();
  const zone = useMapZone();
  const count = passes.length;
  const place = pass ? passes.indexOf(pass) : count;
  // An old pass never stays on the map without the control that names it.
  useEffect(() => () => showPass(null), []);

  return (
    <Row gap="xs">
      <IconButton
        kind="soft"
        label="Earlier pass"
        icon="chevron-left"
        disabled={place === 0}
        onPress={() => showPass(passes[place - 1])}
      />
      <View aria-live="polite" style={layout.fill}>
        <Text variant="smallFigure" style={layout.centerText}>
          {pass ? formatDayAndClock(pass.time, zone) : "Newest data"}
        </Text>
        <Text variant="small" color="muted" style={layout.centerText}>
          {pass ? `Pass ${place + 1} of ${count}` : `${counted(count, "pass", "passes")} in 72 h`}
        </Text>
      </View>
      <IconButton
        kind="soft"
        label="Later pass"
        icon="chevron-right"
        disabled={place === count}
        onPress={() => showPass(passes[place + 1] ?? null)}
      />
      <CloseButton label="Close passes" onPress={onClose} />
    </Row>
  );
}
