import { FONT } from "@/ui/fonts";
import type { ColorRole } from "@/ui/palettes";
import { usePalette } from "@/ui/theme";
import { useWidth } from "@/ui/useWidth";
import { localTime, type Span } from "@core/time";
import { clamp } from "@core/util/math";
import { type ScaleLinear, scaleLinear } from "d3-scale";
import { type ReactNode } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Svg, Text as SvgText } from "react-native-svg";

const AXIS_HEIGHT = 20;
const AXIS_HOURS = [6, 12, 18];
/** How far a finger must move sideways to drag the cursor, so that the page still scrolls. */
const SCRUB_SLOP = 6;
const ACTIONS = [{ name: "increment" }, { name: "decrement" }];

const LABEL_MARGIN = 20;

export type TimeScale = ScaleLinear<number, number>;

export interface TimeCursor {
  time: number;
  stepMs: number;
  /** The values under it, as a screen reader says them. */
  valueText: string;
  moveTo(time: number): void;
}

interface Props {
  label: string;
  /** The times at the left and right edges. */
  span: Span;
  zone: string;
  height: number;
  cursor: TimeCursor;
  children(x: TimeScale): ReactNode;
}

interface LabelProps {
  x: number;
  y: number;
  /** The chart's width, which the label stays within. */
  width: number;
  text: string;
  color: ColorRole;
}

/** A chart of one day's hours, with a cursor that follows a tap or a sideways drag. */
export function DayChart({ label, span, zone, height, cursor, children }: Props) {
  const { width, onLayout } = useWidth();
  const x = scaleLinear([span.start, span.end], [0, width]);
  const follow = (touch: { x: number }) => cursor.moveTo(x.invert(touch.x));
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SCRUB_SLOP, SCRUB_SLOP])
    .onUpdate(follow);
  const tap = Gesture.Tap().runOnJS(true).maxDistance(SCRUB_SLOP).onEnd(follow);
  const midday = localTime((span.start + span.end) / 2, zone);
  const stepsTo = (time: number) => Math.floor((time - span.start) / cursor.stepMs);

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={stepsTo(span.end) - 1}
        aria-valuenow={stepsTo(cursor.time)}
        aria-valuetext={cursor.valueText}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          cursor.moveTo(cursor.time + (actionName === "increment" ? 1 : -1) * cursor.stepMs)
        }
        style={{ height: height + AXIS_HEIGHT }}
        onLayout={onLayout}
      >
        {width > 0 && (
          <Svg width={width} height={height + AXIS_HEIGHT}>
            {children(x)}
            {AXIS_HOURS.map((hour) => {
              const tick = midday.startOf("day").set({ hour });
              const at = { x: x(tick.toMillis()), y: height + AXIS_HEIGHT - 3, width };
              return <AxisLabel key={hour} {...at} color="muted" text={tick.toFormat("HH")} />;
            })}
          </Svg>
        )}
      </View>
    </GestureDetector>
  );
}

export function AxisLabel({ x, y, width, text, color }: LabelProps) {
  return (
    <SvgText
      x={clamp(x, LABEL_MARGIN, width - LABEL_MARGIN)}
      y={y}
      textAnchor="middle"
      fontFamily={color === "muted" ? FONT.regular : FONT.bold}
      fontSize={14}
      fill={usePalette()[color]}
    >
      {text}
    </SvgText>
  );
}
