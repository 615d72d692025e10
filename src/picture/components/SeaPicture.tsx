import { PICTURE_ASPECT, pictureView } from "@/picture/view";
import { RADIUS, themedStyles, useThemeName } from "@/ui/theme";
import { useWidth } from "@/ui/useWidth";
import type { Bounds } from "@core/geo";
import type { Viewport } from "@core/geo/viewport";
import { type ReactNode, useMemo } from "react";
import { View } from "react-native";
import Svg from "react-native-svg";
import { type SeaContent, SeaDrawing } from "./SeaDrawing";

interface Props extends SeaContent {
  /** What the picture shows, for screen readers. */
  label: string;
  /** The result of `pictureArea`. */
  area: Bounds;
  /** More SVG, drawn on top. */
  children?(view: Viewport): ReactNode;
}

/** A small, still chart that is as wide as its parent. It needs no signal and no base map. */
export function SeaPicture({ label, area, children, ...content }: Props) {
  const { width, onLayout } = useWidth();
  const theme = useThemeName();
  const { south, west, north, east } = area;
  const view = useMemo(
    () => pictureView({ south, west, north, east }, width),
    [south, west, north, east, width],
  );
  return (
    <View accessible role="img" aria-label={label} style={useStyles().frame} onLayout={onLayout}>
      {width > 0 && (
        <Svg width={view.width} height={view.height}>
          <SeaDrawing view={view} theme={theme} {...content} />
          {children?.(view)}
        </Svg>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: {
    aspectRatio: PICTURE_ASPECT,
    borderRadius: RADIUS.card,
    overflow: "hidden",
    backgroundColor: palette.sea,
  },
}));
