import { courseOf } from "@/map/position";
import { useCompass } from "@/preferences/compass";
import type { Fix } from "@/services/location";
import type { Target } from "@/steering";
import { Icon } from "@/ui/Icon";
import { layout, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { Touchable } from "@/ui/Touchable";
import { timeZoneAt } from "@core/chart";
import { formatBearing, formatRange } from "@core/format/navigation";
import { MISSING } from "@core/format/units";
import { bearingTo, distanceNm } from "@core/geo";
import { formatClock, HOUR_MS } from "@core/time";
import { RADIANS_PER_DEGREE } from "@core/util/math";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { GoDialog } from "./GoDialog";

/** A later arrival would be mistaken for one today. */
const LONGEST_RUN_HOURS = 12;

/** The range, bearing and arrival for the target. A tap opens the choice of another. */
export function TargetButton({ target, fix }: { target: Target | null; fix: Fix | null }) {
  const [isChoosing, setIsChoosing] = useState(false);
  const compass = useCompass();
  const [range, bearing, arrival] =
    target && fix
      ? [
          formatRange(distanceNm(fix, target)),
          formatBearing(bearingTo(fix, target), fix, compass),
          formatArrival(fix, target),
        ]
      : [MISSING, MISSING, MISSING];
  return (
    <>
      <Touchable
        aria-label={
          target ? `${target.name}: ${range}, ${bearing}, arrive ${arrival}. Change` : "Go to…"
        }
        style={styles.button}
        onPress={() => setIsChoosing(true)}
      >
        {target ? (
          <>
            <Row spread>
              <Row gap="xs" style={layout.shrink}>
                <Text variant="smallStrong" color="accent" numberOfLines={1} style={layout.shrink}>
                  {target.name}
                </Text>
                <Icon name="chevron-down" color="accent" size={18} />
              </Row>
              <Text variant="small" color="muted">
                Arrive
              </Text>
            </Row>
            <Row spread gap="xs">
              <Reading text={range} />
              <Reading text={bearing} />
              <Reading text={arrival} />
            </Row>
          </>
        ) : (
          <Row>
            <Icon name="target" color="accent" />
            <Text variant="bodyStrong" color="accent">
              Go to…
            </Text>
          </Row>
        )}
      </Touchable>
      {isChoosing && <GoDialog onClose={() => setIsChoosing(false)} />}
    </>
  );
}

function Reading({ text }: { text: string }) {
  const [figure, unit] = text.split(" ");
  return (
    <Text variant="figure">
      {figure}
      {unit !== undefined && <Text variant="small" color="muted">{` ${unit}`}</Text>}
    </Text>
  );
}

/** When the boat would get there at its present speed. There is none while it heads away. */
function formatArrival(fix: Fix, target: Target): string {
  const hours = distanceNm(fix, target) / (fix.speedKt ?? 0);
  const offCourse = bearingTo(fix, target) - (courseOf(fix) ?? NaN);
  return Math.cos(offCourse * RADIANS_PER_DEGREE) > 0 && hours <= LONGEST_RUN_HOURS
    ? formatClock(fix.time + hours * HOUR_MS, timeZoneAt(fix))
    : MISSING;
}

const styles = StyleSheet.create({ button: { flex: 1, minHeight: 50, justifyContent: "center" } });
