import { useViewAbsence } from "@/layers/absence";
import { type BreakLayerId, useBreakColors, useBreaks } from "@/layers/hooks/useBreaks";
import { describeNoBreaks, originOf } from "@/layers/legend";
import { OriginNote } from "@/layers/legend/OriginNote";
import { SWITCHES } from "@/ocean/layerSwitches";
import { useNow } from "@/services/useNow";
import { layout, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { usePalette } from "@/ui/theme";
import Svg, { Path } from "react-native-svg";

const SHORT_NAMES = { temperatureBreaks: "Temp breaks", colorBreaks: "Color breaks" };
/** A line that thickens, as a break does with its strength. */
const WEDGE = "M1 4.2 L25 2 A3 3 0 0 1 25 8 L1 5.8 Z";

export function BreakLegend({ layerId, isCompact }: { layerId: BreakLayerId; isCompact: boolean }) {
  const breaks = useBreaks(layerId);
  const colors = useBreakColors(layerId);
  const palette = usePalette();
  const now = useNow();
  const absence = useViewAbsence()(layerId);
  if (!breaks) return null;
  const { name } = SWITCHES[layerId];
  const origins = breaks.lines.map(({ time, source }) => ({ time, source, layerId }));
  return (
    <Row role="group" aria-label={name} spread wrap={!isCompact} style={{ rowGap: 0 }}>
      <Row style={layout.shrink}>
        <Text variant="smallStrong" numberOfLines={1} style={layout.shrink}>
          {SHORT_NAMES[layerId]}
        </Text>
        <Svg aria-hidden width={30} height={10}>
          <Path d={WEDGE} fill={colors.line} stroke={palette.outline} />
        </Svg>
      </Row>
      <OriginNote
        origin={originOf(origins, now)}
        isCompact={isCompact}
        otherwise={absence?.label ?? describeNoBreaks(breaks.seenShare)}
      />
    </Row>
  );
}
