import { LoggedHere } from "@/logbook/components/LoggedHere";
import { tabulate } from "@core/util/collections";
import { useLocalSearchParams } from "expo-router";

export default function LoggedHereSheet() {
  const params = useLocalSearchParams();
  const read = (name: string) => Number(params[name]);
  const place = params.lat
    ? tabulate(["lat", "lon"], read)
    : tabulate(["south", "west", "north", "east"], read);
  return <LoggedHere place={place} />;
}
