import { RecapSheet } from "@/recap/components/RecapSheet";
import { WithRecap } from "@/recap/components/WithRecap";
import { useLocalSearchParams } from "expo-router";

export default function RecapRoute() {
  const { day } = useLocalSearchParams<{ day: string }>();
  return <WithRecap day={day}>{(shown) => <RecapSheet {...shown} />}</WithRecap>;
}
