import { useUnits } from "@/preferences";
import { getServices } from "@/services";
import { explainError } from "@/services/api";
import { useSharedDueBack } from "@/trips/sharedPlans";
import { ListRow } from "@/ui/ListRow";
import { showToast } from "@/ui/Toast";
import type { Trip } from "@core/records";
import {
  countSlips,
  formatTripTime,
  plotterDate,
  plotterName,
  stopsAsText,
  tripGpx,
  tripTitle,
} from "@core/trips/planner";
import { router } from "expo-router";

/** The rows that send a trip to someone ashore, a buddy boat or a plotter. None needs a signal. */
export function SharingRows({ trip }: { trip: Trip }) {
  const units = useUnits();
  const shared = useSharedDueBack(trip);
  const showFailure = (error: unknown) => showToast(explainError(error));

  function shareStops() {
    getServices().sharing.shareText(stopsAsText(trip, units)).catch(showFailure);
  }

  function exportGpx() {
    const title = `${plotterDate(trip)} ${tripTitle(trip)}`;
    getServices()
      .sharing.shareFile({ title, type: "gpx", text: tripGpx(trip) })
      .catch(showFailure);
  }

  return (
    <>
      {trip.status === "charted" && (
        <ListRow
          icon="lifebuoy"
          title="Float plan"
          aria-label="Float plan"
          detail={
            shared && countSlips(shared, trip.runHome.end) > 0
              ? `Share it again. The last one has you back at ${formatTripTime(trip, shared)}`
              : "For someone ashore"
          }
          onPress={() => router.navigate(`/float-plan/${trip.id}`)}
        />
      )}
      <ListRow
        icon="message-text-outline"
        title="Share stops"
        aria-label="Share stops"
        detail="As text, for a buddy boat"
        trailing={null}
        onPress={shareStops}
      />
      <ListRow
        icon="export-variant"
        title="Export as GPX"
        aria-label="Export as GPX"
        detail={`For a plotter, with names like ${plotterName(trip, 0)}`}
        trailing={null}
        onPress={exportGpx}
      />
    </>
  );
}
