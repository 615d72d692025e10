import { useIsPro } from "@/access/entitlement";
import { useViewAbsence } from "@/layers/absence";
import { setOpacity, switchLayer, useIsCovered, useLayerOpacity } from "@/ocean/layerSettings";
import { SWITCHES } from "@/ocean/layerSwitches";
import { Icon } from "@/ui/Icon";
import { ListRow } from "@/ui/ListRow";
import { Row } from "@/ui/Row";
import { Slider } from "@/ui/Slider";
import { Text } from "@/ui/Text";
import { RADIUS, SPACE, themedStyles, useIsNarrow } from "@/ui/theme";
import { Toggle } from "@/ui/Toggle";
import type { SwitchId } from "@core/ocean/layers";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

/** A layer's switch and, while it is on, its opacity and the options passed as children. */
export function LayerRow({ id, children }: { id: SwitchId; children?: ReactNode }) {
  const styles = useStyles();
  const { name, hint, icon, isPremium } = SWITCHES[id];
  const isLocked = !useIsPro() && isPremium;
  const percent = Math.round(100 * useLayerOpacity(id));
  const isOn = percent > 0;
  const absenceOf = useViewAbsence();
  const absence = id === "radar" || id === "lightning" ? absenceOf(id) : null;
  const about = absence?.cause === "unreached" ? absence.sentence : hint;
  const detail = useIsCovered(id) ? "Hidden under another layer" : about;
  const isNarrow = useIsNarrow();
  const lock = (
    <Row role="img" aria-label="Locked, needs Pro" gap="xs" style={styles.lock}>
      <Icon name="lock" color="accent" size={15} />
      {!isNarrow && (
        <Text variant="smallStrong" color="accent">
          Pro
        </Text>
      )}
    </Row>
  );

  return (
    <View>
      <Row>
        {/* A larger target for the switch, which is the one that a screen reader meets. */}
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={styles.words}
          onPress={() => switchLayer(id, !isOn)}
        >
          <ListRow title={name} detail={detail} icon={icon} trailing={isLocked && lock} />
        </Pressable>
        <Toggle label={name} value={isOn} onChange={(value) => switchLayer(id, value)} />
      </Row>
      {isOn && (
        <View style={[styles.options, !isNarrow && styles.underWords]}>
          <Row>
            <Text variant="small" color="muted">
              Opacity
            </Text>
            <Slider
              label={`${name} opacity`}
              valueText={`${percent}%`}
              value={percent}
              min={10}
              max={100}
              step={5}
              onChange={(value) => setOpacity(id, value / 100)}
            />
            <Text variant="smallFigure" style={styles.percent}>{`${percent}%`}</Text>
          </Row>
          {children}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  words: { flex: 1 },
  lock: {
    paddingHorizontal: SPACE.sm,
    minHeight: 24,
    borderRadius: RADIUS.round,
    backgroundColor: palette.accentSoft,
  },
  options: { gap: SPACE.sm, paddingBottom: SPACE.xs },
  underWords: { paddingLeft: 36 },
  percent: { minWidth: 44, textAlign: "right" },
}));
