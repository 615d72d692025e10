import { useHeightSurvey } from "@/layers/hooks/useHeightSurvey";
import type { Scene } from "@/layers/scene";
import { MapLabel } from "@/map/components/MapLabel";
import { STACKING } from "@/map/stacking";
import { boundsContain, centerOf } from "@core/geo";

const NAMES = { warm: "Warm eddy ↻", cold: "Cold eddy ↺" };
/** Each label is a native marker, and a view of a whole sea can hold dozens of eddies. */
const MAX_LABELS = 10;

/** Names the largest eddies in view, with the way that each turns north of the equator. */
export function EddyLabels({ scene: { layers, viewport } }: { scene: Scene }) {
  const survey = useHeightSurvey(centerOf(viewport.bounds));
  if (!survey || !layers.some(({ id }) => id === "seaHeight")) return null;
  return survey.eddies
    .filter((eddy) => boundsContain(viewport.bounds, eddy))
    .sort((a, b) => b.edge.length - a.edge.length)
    .slice(0, MAX_LABELS)
    .map(({ lat, lon, kind }) => (
      <MapLabel
        key={`${lat},${lon}`}
        point={{ lat, lon }}
        text={NAMES[kind]}
        zIndex={STACKING.gapLabels}
      />
    ));
}
