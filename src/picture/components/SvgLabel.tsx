import { FONT } from "@/ui/fonts";
import { PALETTES } from "@/ui/palettes";
import { Text } from "react-native-svg";

interface Props {
  text: string;
  x: number;
  /** The baseline. */
  y: number;
  size?: number;
  weight?: keyof typeof FONT;
  anchor?: "start" | "middle" | "end";
  color?: string;
  /** The color of an outline, for text over the water. */
  halo?: string;
}

/** A line of text in a drawing. */
export function SvgLabel(props: Props) {
  const {
    text,
    x,
    y,
    size = 14,
    weight = "regular",
    anchor,
    color = PALETTES.day.text,
    halo,
  } = props;
  // A browser saves an SVG without the page's fonts, so it needs a second choice.
  const type = {
    x,
    y,
    fontSize: size,
    textAnchor: anchor,
    fontFamily: `${FONT[weight]}, sans-serif`,
  };
  return (
    <>
      {halo !== undefined && (
        <Text {...type} stroke={halo} strokeWidth={3}>
          {text}
        </Text>
      )}
      <Text {...type} fill={color}>
        {text}
      </Text>
    </>
  );
}
