// SEAM: not built yet.
import { useRecord } from "@/sync";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { tripTitle } from "@core/planner";
import { useLocalSearchParams } from "expo-router";

export default function ReportScreen() {
  const trip = useRecord("trips", useLocalSearchParams<{ tripId: string }>().tripId);
  return (
    <Screen kind="sheet" title="Report">
      {trip && <Text variant="heading">{tripTitle(trip)}</Text>}
    </Screen>
  );
}
