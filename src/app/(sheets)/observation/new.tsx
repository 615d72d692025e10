import { ObservationForm } from "@/logbook/components/ObservationForm";
import { momentSchema } from "@core/records";
import { Redirect, useLocalSearchParams } from "expo-router";

const paramsSchema = momentSchema.omit({ snapshot: true });

export default function NewObservationSheet() {
  const { time, lat, lon } = useLocalSearchParams();
  const { data } = paramsSchema.safeParse({
    time: Number(time),
    lat: Number(lat),
    lon: Number(lon),
  });
  return data ? <ObservationForm record={data} /> : <Redirect href="/" />;
}
