import { useFrameStep } from "@/layers/hooks/useFrameStep";
import { useOpenPanel } from "@/map/panels";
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
import { IconButton } from "@/ui/Button";
import { Icon } from "@/ui/Icon";
import { layout, Row } from "@/ui/Row";
import { Slider } from "@/ui/Slider";
import { Text } from "@/ui/Text";
import { TOUCH } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";
import { formatNumber } from "@core/format/units";
import { FORECAST_HOURS, PAST_HOURS } from "@core/ocean/sampling";
import { formatDayAndClock } from "@core/time";
import { useEffect } from "react";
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
  // Playing stops when Pause goes out of reach, so that a panel's figures hold still.
  const panel = useOpenPanel();
  useEffect(() => () => setPlaying(false), [panel]);

  function stepHour(by: number) {
    setPlaying(false);
    showHoursAhead(hours + by);
  }

  function togglePlay() {
    if (!isPlaying && hours === FORECAST_HOURS) showHoursAhead(0);
    setPlaying(!isPlaying);
  }

  const time = (
    <>
      <Text variant="smallFigure">{clock}</Text>
      <Row gap="xs">
        <Text variant="small" color={hours === 0 ? "muted" : "accent"}>
          {offset}
        </Text>
        {hours !== 0 && <Icon name="restore" color="accent" size={17} />}
      </Row>
    </>
  );

  return (
    <Row style={styles.row}>
      <Touchable
        aria-label={isPlaying ? "Pause" : "Play"}
        style={layout.target}
        onPress={togglePlay}
      >
        <Icon name={isPlaying ? "pause-circle" : "play-circle"} color="strong" size={40} />
      </Touchable>
      {hours === 0 ? (
        <View style={styles.time}>{time}</View>
      ) : (
        <Touchable aria-label="Now" style={styles.time} onPress={returnToNow}>
          {time}
        </Touchable>
      )}
      <IconButton
        label="One hour earlier"
        icon="chevron-left"
        disabled={hours === -PAST_HOURS}
        onPress={() => stepHour(-1)}
      />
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
      <IconButton
        label="One hour later"
        icon="chevron-right"
        disabled={hours === FORECAST_HOURS}
        onPress={() => stepHour(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0, marginLeft: -5, marginRight: -12 },
  // Wide enough for any day, so that the track does not shift under the thumb.
  time: { minWidth: 84, minHeight: TOUCH.least, paddingLeft: 2, justifyContent: "center" },
});
