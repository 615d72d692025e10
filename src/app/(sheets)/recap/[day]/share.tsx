import { ShareSheet } from "@/recap/components/ShareSheet";
import { WithRecap } from "@/recap/components/WithRecap";
import { useLocalSearchParams } from "expo-router";

export default function ShareRecapRoute() {
  const { day } = useLocalSearchParams<{ day: string }>();
  return <WithRecap day={day}>{(shown) => <ShareSheet {...shown} />}</WithRecap>;
}
