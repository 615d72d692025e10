import { mapImageState } from "@/layers/mapImage";
import { useStore } from "@/services/useStore";
import { CHART_BRIGHTNESS } from "@/ui/palettes";
import { useChartInks, usePalette, useThemeName } from "@/ui/theme";
import { FLOW_TINTS, type FlowId, FLOWS } from "@core/render/flow";
import { rgb } from "d3-color";
import { range } from "es-toolkit/math";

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
   * head. `tint` says which step of strength it draws, where the marks are tinted.
   */
  particles: (Pen & { echo: number; tint?: number })[];
  arrows: (Pen & { tint?: number })[];
}

const CASING_PT = 1.5;

/** Tinted marks are bolder, since the color of a fine line cannot be told. */
const TINTED_WIDTH: Record<FlowId, number> = { wind: 1.8, swell: 1.8, waves: 2.4, currents: 3 };

/** How many colors a flow's marks have: one over its own wash, and more over another layer. */
export function useTintCount(id: FlowId): number {
  const isTinted = useStore(mapImageState, ({ image }) =>
    image?.scene.layers.some((layer) => layer.id === id && layer.hasTintedMarks),
  );
  return isTinted ? FLOW_TINTS.length : 1;
}

/**
 * A flow layer's stroke styles. Wind and currents are both streaks, and swell and waves both
 * crests, so one of each pair is a fine line and the other is bold and outlined.
 */
export function usePens(id: FlowId, layerOpacity: number, tintCount = 1): Pens {
  const brightness = CHART_BRIGHTNESS[useThemeName()];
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

  if (tintCount > 1) {
    const { echoes } = FLOWS[id];
    const width = TINTED_WIDTH[id];
    const byTint = FLOW_TINTS.map((color, tint) => {
      const { r, g, b } = rgb(color);
      const ink = rgb(r * brightness, g * brightness, b * brightness).formatHex();
      const head = cased(ink, tint < tintCount / 2 ? dark : light, width);
      const trail = range(1, echoes).map((echo) =>
        tail(echo, pen(ink, width * (1 - echo / 8), 1 - echo / echoes)),
      );
      return {
        head: head.map((drawn) => ({ ...drawn, tint })),
        trail: trail.map((drawn) => ({ ...drawn, tint })),
      };
    });
    const heads = byTint.flatMap(({ head }) => head);
    const trails = byTint.flatMap(({ trail }) => trail);
    return { particles: [...trails, ...heads.map((drawn) => at(0, drawn))], arrows: heads };
  }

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
