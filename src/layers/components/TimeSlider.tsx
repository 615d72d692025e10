import { useFrameStep } from "@/layers/hooks/useFrameStep";
import {
  returnToNow,
  setDragged,
  setPlaying,
  showHoursAhead,
  timelineState,
  useHoursAhead,
  useMapTime,
  useMapZone,
} from "@/ocean/timeline";
import { useStore } from "@/services/useStore";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { Slider } from "@/ui/Slider";
import { Text } from "@/ui/Text";
import { TOUCH } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { formatNumber } from "@core/format/units";
import { FORECAST_HOURS, PAST_HOURS } from "@core/ocean/sampling";
import { formatDayAndClock } from "@core/time";
import { StyleSheet, View } from "react-native";

const HOUR_PLAYS_MS = 450;

export function TimeSlider() {
  const hours = useHoursAhead();
  const isPlaying = useStore(timelineState, (state) => state.isPlaying);
  const clock = formatDayAndClock(useMapTime(), useMapZone());
  const offset = hours === 0 ? "Now" : `${hours > 0 ? "+" : ""}${formatNumber(hours, 0)} h`;
  useFrameStep(isPlaying, HOUR_PLAYS_MS, () =>
    hours < FORECAST_HOURS ? showHoursAhead(hours + 1) : setPlaying(false),
  );

  function togglePlay() {
    if (!isPlaying && hours === FORECAST_HOURS) showHoursAhead(0);
    setPlaying(!isPlaying);
  }

  return (
    <Row gap="xs">
      <Touchable aria-label={isPlaying ? "Pause" : "Play"} style={styles.play} onPress={togglePlay}>
        <Icon name={isPlaying ? "pause-circle" : "play-circle"} color="strong" size={42} />
      </Touchable>
      <View style={styles.time}>
        <Text variant="smallFigure">{clock}</Text>
        <Text variant="small" color="muted">
          {offset}
        </Text>
      </View>

      <Slider
        label="Forecast time"
        valueText={`${clock}, ${offset}`}
        value={hours}
        min={-PAST_HOURS}
        max={FORECAST_HOURS}
        step={1}
        onChange={showHoursAhead}
        onDragChange={setDragged}
      />
      {hours === 0 ? (
        <View style={styles.end}>
          <Text variant="small" color="muted">
            {`+${FORECAST_HOURS} h`}
          </Text>
        </View>
      ) : (
        <Touchable aria-label="Now" style={styles.end} onPress={returnToNow}>
          <Text variant="smallStrong" color="accent">
            Now
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const target = { minWidth: TOUCH.least, minHeight: TOUCH.least, justifyContent: "center" } as const;

const styles = StyleSheet.create({
  play: { ...target, marginLeft: -3 },
  // Wide enough for any day, so that the track does not shift under the thumb.
  time: { minWidth: 82 },
  end: { ...target, alignItems: "flex-end" },
});
