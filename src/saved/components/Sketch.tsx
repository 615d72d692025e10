import { SeaPicture } from "@/picture/components/SeaPicture";
import { pictureArea } from "@/picture/view";
import { withOpacity } from "@/ui/palettes";
import { usePalette } from "@/ui/theme";
import type { LatLon } from "@core/geo";
import { toScreen } from "@core/geo/viewport";
import { memo } from "react";
import { Polygon } from "react-native-svg";

/** In degrees of longitude: about a mile. */
const LEAST_WIDTH = 0.03;

const LABELS = {
  track: "Drawing of the track",
  zone: "Drawing of the zone",
  dots: "Drawing of where the marks lie",
};

interface Props {
  shape: keyof typeof LABELS;
  points: readonly LatLon[];
  color: string;
}

/** A small chart, from the bundled coast and contours, around a shape. */
export const Sketch = memo(function Sketch({ shape, points, color }: Props) {
  const ends = [
    { points: points.slice(-1), color },
    { points: points.slice(0, 1), color: usePalette().good },
  ];
  return (
    <SeaPicture
      label={LABELS[shape]}
      area={pictureArea(points, LEAST_WIDTH)}
      lines={shape === "track" ? [{ points, color }] : []}
      dots={{ track: ends, dots: [{ points, color }], zone: [] }[shape]}
    >
      {(view) =>
        shape === "zone" && (
          <Polygon
            points={points.map((point) => toScreen(view, point)).flatMap(({ x, y }) => [x, y])}
            fill={withOpacity(color, 0.2)}
            stroke={color}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
        )
      }
    </SeaPicture>
  );
});
