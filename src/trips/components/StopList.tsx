import { SharePositionButton } from "@/chart/components/SharePositionButton";
import { useUnits } from "@/preferences";
import { MyWaterLabel } from "@/scoring/components/MyWaterLabel";
import { GoButton } from "@/steering/components/GoButton";
import { Divider } from "@/ui/Card";
import { Icon } from "@/ui/Icon";
import { layout, Row } from "@/ui/Row";
import { MAX_TEXT_SCALE, Text } from "@/ui/Text";
import { SPACE, TOUCH } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { formatPosition } from "@core/format/navigation";
import { formatMeasure, MISSING } from "@core/format/units";
import { nearestRegion } from "@core/geo/regions";
import type { Trip } from "@core/records";
import { MY_WATER, speciesName } from "@core/species";
import { formatTripTime } from "@core/trips/planner";
import { MIN_SPOT_SCORE } from "@core/trips/planner/survey";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { StopBadge } from "./StopBadge";

export function StopList({ trip }: { trip: Trip }) {
  return (
    <View role="list" aria-label="Stops">
      {trip.stops.map((_, index) => (
        <StopRow key={index} trip={trip} index={index} />
      ))}
    </View>
  );
}

function StopRow({ trip, index }: { trip: Trip; index: number }) {
  const [isOpen, setIsOpen] = useState(false);
  const units = useUnits();
  const stop = trip.stops[index];
  const { score, doubt } = stop;
  const isMyWater = score !== null && stop.isMyWater;
  const arrival = formatTripTime(trip, stop.arrival);
  const name = speciesName(stop.speciesId, nearestRegion(stop));
  return (
    <View role="listitem">
      <Divider />
      <Touchable
        aria-label={`${index + 1}. ${stop.label}, ${name} FishScore ${score ?? "unavailable"}${isMyWater ? `, ${MY_WATER}` : ""}`}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      >
        <Row style={styles.row}>
          <StopBadge number={index + 1} />
          <View style={layout.fill}>
            <Text maxFontSizeMultiplier={MAX_TEXT_SCALE.button}>{stop.label}</Text>
            {trip.speciesIds.length > 1 && (
              <Text variant="small" color="muted">
                {name}
              </Text>
            )}
            {doubt !== undefined && (
              <Text variant="small" color="caution">
                {doubt}
              </Text>
            )}
            {isMyWater && <MyWaterLabel />}
          </View>
          <Text
            variant="bodyStrong"
            color={score === null || doubt ? "muted" : score < MIN_SPOT_SCORE ? "caution" : "good"}
          >
            {score ?? MISSING}
          </Text>
          <Icon name={isOpen ? "chevron-up" : "chevron-down"} color="muted" size={18} />
        </Row>
      </Touchable>
      {isOpen && (
        <View style={styles.details}>
          <Text variant="small">{stop.reason}</Text>
          <Text variant="small" color="muted">
            {`Planned for ${arrival} · Depth ${formatMeasure("depthM", stop.depthM, units)}`}
          </Text>
          <Row spread>
            <Text variant="smallFigure" selectable>
              {formatPosition(stop)}
            </Text>
            <SharePositionButton point={stop} name={stop.label} />
          </Row>
          {trip.status !== "proposed" && (
            <GoButton target={{ ...stop, name: `Stop ${index + 1}` }} />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH.least, paddingVertical: SPACE.xs },
  details: { gap: SPACE.xs, paddingBottom: SPACE.md },
});
