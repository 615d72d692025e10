import { useChartInks, usePalette } from "@/ui/theme";
import type { FlowId } from "@core/render/flow";

/** SVG props for one path. */
export interface Pen {
  fill: "none";
  stroke: string;
  strokeWidth: number;
  strokeOpacity: number;
  strokeLinecap: "round" | "butt";
}

interface Pens {
  /**
   * The particles' pens, bottom first. `echo` says which part of the trail a pen draws: 0 is the
   * head.
   */
  particles: (Pen & { echo: number })[];
  arrows: Pen[];
}

const CASING_PT = 1.5;

/**
 * A flow layer's stroke styles. Wind and currents are both streaks, and swell and waves both
 * crests, so one of each pair is a fine line and the other is bold and outlined.
 */
export function usePens(id: FlowId, layerOpacity: number): Pens {
  const { text, halo, accent } = usePalette();
  const { light, dark } = useChartInks();
  const pen = (stroke: string, strokeWidth: number, opacity = 1): Pen => ({
    fill: "none",
    stroke,
    strokeWidth,
    // A fine line fades from sight much sooner than the wash under it.
    strokeOpacity: opacity * Math.sqrt(layerOpacity),
    strokeLinecap: "round",
  });
  const at = (echo: number, drawn: Pen) => ({ ...drawn, echo });
  // Round ends would overlap and look like beads.
  const tail = (echo: number, drawn: Pen) => at(echo, { ...drawn, strokeLinecap: "butt" });
  const cased = (ink: string, casing: string, width: number) => [
    pen(casing, width + CASING_PT, 0.55),
    pen(ink, width),
  ];

  switch (id) {
    case "wind":
      return {
        particles: [
          tail(3, pen(text, 0.8, 0.16)),
          tail(2, pen(text, 1, 0.34)),
          tail(1, pen(text, 1.15, 0.58)),
          at(0, pen(text, 1.3, 0.9)),
        ],
        arrows: cased(text, halo, 1.4),
      };
    case "swell":
      return {
        particles: [
          at(2, pen(text, 1, 0.25)),
          at(1, pen(text, 1.3, 0.5)),
          at(0, pen(text, 1.7, 0.85)),
        ],
        arrows: cased(text, halo, 1.4),
      };
    case "waves": {
      const crest = cased(light, dark, 2);
      return { particles: crest.map((drawn) => at(0, drawn)), arrows: crest };
    }
    case "currents": {
      const [casing, head] = cased(accent, halo, 1.9);
      const trail = [
        tail(3, pen(accent, 0.9, 0.3)),
        tail(2, pen(accent, 1.2, 0.5)),
        tail(1, pen(accent, 1.6, 0.75)),
      ];
      return { particles: [at(0, casing), ...trail, at(0, head)], arrows: [casing, head] };
    }
  }
}
