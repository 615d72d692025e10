import { PALETTES } from "@/ui/palettes";
import { rgb } from "d3-color";

const PAIRS = [
  ...["text", "muted", "accent", "good", "caution", "danger"].flatMap((ink) => [
    [ink, "surface"],
    [ink, "background"],
  ]),
  ...["accent", "good", "caution", "danger"].map((ink) => [ink, `${ink}Soft`]),
  ["onAccent", "accent"],
  ["onStrong", "strong"],
];

function luminance(color) {
  const { r, g, b } = rgb(color);
  const linear = (channel) =>
    channel <= 10 ? channel / 255 / 12.92 : ((channel / 255 + 0.055) / 1.055) ** 2.4;
  return 0.2126 * linear(r) + 0.7152 * linear(g) + 0.0722 * linear(b) + 0.05;
}

test.each(Object.entries(PALETTES))(
  "text in the %s theme has a contrast of at least 4.5",
  (_, palette) => {
    const tooFaint = PAIRS.filter((pair) => {
      const levels = pair.map((role) => luminance(palette[role]));
      return Math.max(...levels) / Math.min(...levels) < 4.5;
    });
    expect(tooFaint).toEqual([]);
  },
);
