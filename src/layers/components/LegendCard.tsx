import { usePasses } from "@/layers/hooks/usePasses";
import { SHOW_ONLY } from "@/layers/limits";
import { useIsFolded, useIsUnfolded } from "@/map/crowding";
import { openPanel } from "@/map/panels";
import { Card } from "@/ui/Card";
import { Icon, type IconName } from "@/ui/Icon";
import { layout } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { SPACE } from "@/ui/theme";
import { Touchable, type TouchableProps } from "@/ui/Touchable";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Legends } from "./Legends";
import { PassStepper } from "./PassStepper";
import { TimeSlider } from "./TimeSlider";

/** The legends over the time slider, which gives its row to the passes while they are open. */
export function LegendCard() {
  const hasPasses = usePasses().passes.length > 0;
  const [wantsPasses, setWantsPasses] = useState(false);
  if (wantsPasses && !hasPasses) setWantsPasses(false);
  const [isCrowdedOut, isUnfolded] = [useIsFolded("legend"), useIsUnfolded()];
  const buttons = (
    <>
      {hasPasses && (
        <LegendButton
          label="Passes"
          icon="satellite-variant"
          aria-expanded={wantsPasses}
          onPress={() => setWantsPasses(!wantsPasses)}
        />
      )}
      <LegendButton label={SHOW_ONLY} icon="filter-outline" onPress={() => openPanel(SHOW_ONLY)} />
    </>
  );
  return (
    <Card floating role="region" aria-label="Legend" style={styles.card}>
      {(isUnfolded || !isCrowdedOut) && <Legends buttons={buttons} />}
      {wantsPasses ? <PassStepper onClose={() => setWantsPasses(false)} /> : <TimeSlider />}
    </Card>
  );
}

function LegendButton({
  label,
  icon,
  ...props
}: TouchableProps & { label: string; icon: IconName }) {
  return (
    <Touchable aria-label={label} style={[layout.target, styles.button]} {...props}>
      <Icon name={icon} color="accent" size={19} />
      <Text variant="smallStrong" color="accent" style={styles.caption}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACE.xs, paddingBottom: 0, gap: 0 },
  // The target reaches up behind the legend's heading, so that the card is no taller for it.
  button: { marginTop: -12, justifyContent: "flex-end" },
  caption: { fontSize: 12, lineHeight: 14 },
});
