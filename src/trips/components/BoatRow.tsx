import { useUnits } from "@/preferences";
import { useBoat } from "@/preferences/boat";
import { ListRow } from "@/ui/ListRow";
import { formatMeasure } from "@core/format/units";
import { router } from "expo-router";

export function BoatRow() {
  const boat = useBoat();
  const units = useUnits();
  const figures = boat && [
    formatMeasure("boatLengthM", boat.lengthM, units),
    formatMeasure("speedKt", boat.cruiseKt, units),
    formatMeasure("fuelL", boat.tankL, units),
  ];
  return (
    <ListRow
      icon="ferry"
      title={boat?.name || "Your boat"}
      detail={figures?.join(" · ") ?? "Add speed, fuel and limits"}
      onPress={() => router.navigate("/boat")}
    />
  );
}
