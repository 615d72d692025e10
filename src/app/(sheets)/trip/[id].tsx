import { SaveTripButton } from "@/offline/components/SaveTripButton";
import { SharingRows } from "@/trips/components/SharingRows";
import { TripSheet } from "@/trips/components/TripSheet";
import { useLocalSearchParams } from "expo-router";

export default function TripScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <TripSheet
      id={id}
      footer={<SaveTripButton tripId={id} />}
      sharing={(trip) => <SharingRows trip={trip} />}
    />
  );
}
