import { useSeaTemperature } from "@/helm/hooks/useSeaTemperature";
import { useTarget } from "@/helm/targets";
import { courseOf, useRecentFix } from "@/map/position";
import { useUnits } from "@/preferences";
import { useCompass } from "@/preferences/compass";
import { useNow } from "@/services/useNow";
import { Card, Divider } from "@/ui/Card";
import { Figure } from "@/ui/Figure";
import { Icon } from "@/ui/Icon";
import { layout, Row } from "@/ui/Row";
import { MAX_TEXT_SCALE, Text, TextScaleLimit } from "@/ui/Text";
import { SPACE, useIsNarrow } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { formatPosition, measureBearing } from "@core/format/navigation";
import { measure, MISSING } from "@core/format/units";
import type { LatLon } from "@core/geo";
import { formatAge } from "@core/time";
import { router } from "expo-router";
import { StyleSheet, useWindowDimensions } from "react-native";
import { TargetButton } from "./TargetButton";

/** On a narrower screen the figures already fill their rows. */
const LEAST_WIDTH_TO_ENLARGE = 360;

/** The helm's upper card: speed, course and temperature, over the target and the position. */
export function Instruments() {
  const fix = useRecentFix();
  const target = useTarget();
  const [units, compass, now, isNarrow] = [useUnits(), useCompass(), useNow(), useIsNarrow()];
  const { width } = useWindowDimensions();
  const sst = useSeaTemperature(fix);
  const passTime = sst?.value === null ? null : sst?.sourceTime;
  const course = fix && courseOf(fix);
  return (
    <TextScaleLimit value={width < LEAST_WIDTH_TO_ENLARGE ? 1 : MAX_TEXT_SCALE.floating}>
      <Card floating role="region" aria-label="Instruments" style={styles.card}>
        <Row gap="xs">
          <Figure isLarge label="Speed" {...measure("currentKt", fix?.speedKt, units)} />
          <Figure
            isLarge
            label="Course"
            {...(fix && course !== null
              ? measureBearing(course, fix, compass)
              : { figure: MISSING })}
          />
          <Figure
            isLarge
            label={passTime ? `Temp, ${formatAge(now - passTime)} old` : "Temp"}
            {...measure("temperatureC", sst?.value, units)}
          />
        </Row>
        <Divider />
        <Row gap="lg">
          <TargetButton target={target} fix={fix} />
          <PositionButton position={fix} isIcon={isNarrow && target !== null} />
        </Row>
      </Card>
    </TextScaleLimit>
  );
}

function PositionButton({ position, isIcon }: { position: LatLon | null; isIcon: boolean }) {
  const text = position ? formatPosition(position) : "No position";
  return (
    <Touchable
      aria-label={`${text}. Open for a radio call`}
      style={layout.target}
      onPress={() => router.navigate("/position")}
    >
      {isIcon ? (
        <Icon name="radio-handheld" color="accent" size={28} />
      ) : (
        <Text variant="small" color="muted" style={styles.position}>
          {text.replace(" ", "\n")}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACE.xs, paddingBottom: 2, gap: 2 },
  position: { textAlign: "right", fontVariant: ["tabular-nums"] },
});
