import { useLogEntries } from "@/logbook/hooks/useLogEntries";
import { RecapSheet } from "@/recap/components/RecapSheet";
import { WithRecap } from "@/recap/components/WithRecap";
import { useLocalSearchParams } from "expo-router";

export default function TripRecapRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const day = useLogEntries().find(({ record }) => record.id === id)?.day;
  return <WithRecap day={day}>{(shown) => <RecapSheet {...shown} />}</WithRecap>;
}
