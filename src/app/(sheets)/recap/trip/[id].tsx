import { useLogEntries } from "@/logbook/hooks/useLogEntries";
import { RecapSheet } from "@/recap/components/RecapSheet";
import { WithRecap } from "@/recap/components/WithRecap";
import { dayOfTrip } from "@core/logbook/dayLog";
import { useLocalSearchParams } from "expo-router";

export default function TripRecapRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const day = dayOfTrip(useLogEntries(), id);
  return <WithRecap day={day}>{(shown) => <RecapSheet {...shown} />}</WithRecap>;
}
