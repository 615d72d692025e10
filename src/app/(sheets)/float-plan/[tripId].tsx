import { FloatPlanSheet } from "@/floatPlan/components/FloatPlanSheet";
import { useLocalSearchParams } from "expo-router";

export default function FloatPlanScreen() {
  const { tripId } = useLocalSearchParams<{ tripId: string }>();
  return <FloatPlanSheet tripId={tripId} />;
}
