import { useViewport } from "@/map/camera";
import { useZoneDraft } from "@/saved/zoneDraft";
import { DraftOutline } from "./DraftOutline";
import { WaypointMarkers } from "./WaypointMarkers";
import { ZoneShapes } from "./ZoneShapes";

export function SavedShapes() {
  const viewport = useViewport();
  const draft = useZoneDraft();
  if (!viewport) return null;
  return (
    <>
      <ZoneShapes viewport={viewport} editedId={draft?.zone?.id} />
      <WaypointMarkers viewport={viewport} />
      {draft && <DraftOutline draft={draft} viewport={viewport} />}
    </>
  );
}
