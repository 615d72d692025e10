import { SaveTripButton } from "@/offline/components/SaveTripButton";
import { ReportSheet } from "@/reports/components/ReportSheet";
import { useLocalSearchParams } from "expo-router";

export default function ReportScreen() {
  const { tripId } = useLocalSearchParams<{ tripId: string }>();
  return <ReportSheet key={tripId} tripId={tripId} footer={<SaveTripButton tripId={tripId} />} />;
}
