import { readBoat } from "@/preferences/boat";
import { getServices } from "@/services";
import { explainError } from "@/services/api";
import { preferencesState } from "@/services/storedStates";
import { ListRow } from "@/ui/ListRow";
import { showToast } from "@/ui/Toast";
import type { Trip } from "@core/records";
import { floatPlan, tripGpx, tripTitle } from "@core/trips/planner";

/** The rows that share or export a trip. */
export function SharingRows({ trip }: { trip: Trip }) {
  const runs = (action: (trip: Trip) => Promise<unknown>) => ({
    trailing: null,
    onPress: () => action(trip).catch((error) => showToast(explainError(error))),
  });
  return (
    <>
      <ListRow icon="export-variant" title="Export as GPX" {...runs(exportGpx)} />
      {trip.status !== "completed" && (
        <ListRow icon="lifebuoy" title="Share float plan" {...runs(shareFloatPlan)} />
      )}
    </>
  );
}

function exportGpx(trip: Trip) {
  const file = { title: tripTitle(trip), type: "gpx", text: tripGpx(trip) } as const;
  return getServices().sharing.shareFile(file);
}

function shareFloatPlan(trip: Trip) {
  return getServices().sharing.shareText(floatPlan(trip, readBoat(), preferencesState.units));
}
