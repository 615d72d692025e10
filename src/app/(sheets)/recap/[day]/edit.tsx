import { DayForm } from "@/recap/components/DayForm";
import { useLocalSearchParams } from "expo-router";

export default function EditDayRoute() {
  const { day } = useLocalSearchParams<{ day: string }>();
  return <DayForm day={day} />;
}
