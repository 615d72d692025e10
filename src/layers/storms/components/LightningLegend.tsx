import { useViewAbsence } from "@/layers/absence";
import { originOf } from "@/layers/legend";
import { OriginNote } from "@/layers/legend/OriginNote";
import { useLightning } from "@/layers/storms/hooks/useLightning";
import { useViewport } from "@/map/camera";
import { useHoursAhead } from "@/ocean/timeline";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { SPACE } from "@/ui/theme";
import { boundsOverlap } from "@core/geo";
import { FADE_MINUTES, LIGHTNING_WINDOW_MS } from "@core/ocean/storms";
import { formatAge } from "@core/time";
import { StyleSheet } from "react-native";
import { Bolt } from "./Bolt";

export function LightningLegend({ isCompact }: { isCompact: boolean }) {
  const { isLoading, watches, now } = useLightning();
  const view = useViewport()?.bounds;
  const isNow = useHoursAhead() === 0;
  const absence = useViewAbsence()("lightning");
  if (isLoading && !absence) return null;
  const origins = watches
    .filter(({ bounds }) => isNow && !absence && view && boundsOverlap(bounds, view))
    .filter(({ watched }) => now - watched.end <= LIGHTNING_WINDOW_MS)
    .map(({ watched, source }) => ({ layerId: "lightning" as const, time: watched.end, source }));
  return (
    <Row role="group" aria-label="Lightning" spread wrap={!isCompact} style={styles.legend}>
      <Row gap="xs">
        <Text variant="smallStrong" style={styles.title}>
          Lightning
        </Text>
        {origins.length > 0 && (
          <>
            <Text variant="smallFigure">0</Text>
            <Row style={styles.bolts}>
              {FADE_MINUTES.map((minutes, fade) => (
                <Bolt key={minutes} fade={fade} opacity={1} />
              ))}
            </Row>
            <Text variant="smallFigure">{formatAge(LIGHTNING_WINDOW_MS)}</Text>
          </>
        )}
      </Row>
      <OriginNote
        origin={originOf(origins, now)}
        isCompact={isCompact}
        otherwise={absence?.label}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { rowGap: 0 },
  title: { marginRight: SPACE.xs },
  bolts: { gap: 0, height: 20 },
});
