import { explainError } from "@/services/api";
import { askToComplete, askToDelete, exportGpx, shareFloatPlan } from "@/trips/tripActions";
import { ListCard } from "@/ui/List";
import { ListRow } from "@/ui/ListRow";
import { showToast } from "@/ui/Toast";
import { type Trip } from "@core/records";

export function TripActions({ trip }: { trip: Trip }) {
  const runs = (action: (trip: Trip) => Promise<void>) => ({
    trailing: null,
    onPress: () => action(trip).catch((error) => showToast(explainError(error))),
  });
  return (
    <ListCard>
      <ListRow icon="export-variant" title="Export as GPX" {...runs(exportGpx)} />
      {trip.status !== "completed" && (
        <>
          <ListRow icon="lifebuoy" title="Share float plan" {...runs(shareFloatPlan)} />
          <ListRow icon="flag-checkered" title="Mark completed" {...runs(askToComplete)} />
        </>
      )}
      <ListRow icon="delete-outline" title="Delete" color="danger" {...runs(askToDelete)} />
    </ListCard>
  );
}
