import { useIsOnline } from "@/services/connection";
import { tripEditsState } from "@/services/storedStates";
import { useStore } from "@/services/useStore";
import { editFailures, forgetEdit } from "@/trips/editSending";
import { Notice } from "@/ui/Notice";
import type { Trip } from "@core/records";
import { findReceipt } from "@core/trips/planner/tripEdit";

/** Says that this phone's edit of a trip has not got through, or what the server did differently. */
export function EditNotice({ trip }: { trip: Trip }) {
  const saved = useStore(tripEditsState, ({ byTripId }) => byTripId[trip.id]);
  const failure = useStore(editFailures, (byTripId) => byTripId[trip.id]);
  const isOnline = useIsOnline();
  if (!saved) return null;

  const notes = findReceipt(trip, saved.edit)?.notes;
  if (notes?.length) {
    const action = { label: "Got it", onPress: () => forgetEdit(trip.id) };
    return (
      <Notice tone="caution" lead="Check the stops." action={action}>
        {notes.join(" ")}
      </Notice>
    );
  }
  if (notes || (isOnline && !failure)) return null;
  return (
    <Notice tone="info" lead="Your change is only on this phone so far.">
      {isOnline && `${failure} `}
      {saved.rerouting
        ? "Until it is sent, times use the forecast for the earlier route."
        : "It is sent as soon as it can be."}
    </Notice>
  );
}
