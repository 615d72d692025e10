import { LoggedHere } from "@/logbook/components/LoggedHere";
import { tabulate } from "@core/collections";
import { useLocalSearchParams } from "expo-router";

export default function LoggedHereSheet() {
  const params = useLocalSearchParams();
  const bounds = tabulate(["south", "west", "north", "east"], (side) => Number(params[side]));
  return <LoggedHere bounds={bounds} />;
}
