import { WaypointSheet } from "@/saved/components/WaypointSheet";
import { latLonSchema } from "@core/geo";
import { useLocalSearchParams } from "expo-router";

export default function NewWaypointRoute() {
  const { lat, lon } = useLocalSearchParams<{ lat: string; lon: string }>();
  const at = latLonSchema.safeParse({ lat: parseFloat(lat), lon: parseFloat(lon) }).data;
  return <WaypointSheet at={at} />;
}
