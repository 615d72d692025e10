import { useIsOnline } from "@/services/connection";
import { Notice } from "@/ui/Notice";
import { describeTurn } from "@core/planner";
import type { Trip } from "@core/records";

/** Stands above a report whose trip has been re-timed, and gives the present time to turn for home. */
export function RetimedNotice({ trip, onWrite }: { trip: Trip; onWrite?(): void }) {
  const isOnline = useIsOnline();
  const { lead, text } = describeTurn(trip);
  const action = onWrite && isOnline ? { label: "Update it", onPress: onWrite } : undefined;
  return (
    <Notice tone="caution" lead="This report’s times and fuel are out of date." action={action}>
      {`${lead} ${text}`}
    </Notice>
  );
}
