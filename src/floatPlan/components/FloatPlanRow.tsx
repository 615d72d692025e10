import { withAccount } from "@/access/signInGate";
import { SIGN_IN_FOR_FLOAT_PLAN } from "@/floatPlan/details";
import { ListRow } from "@/ui/ListRow";
import { router } from "expo-router";

/** The row that opens the float plan's details. */
export function FloatPlanRow() {
  return (
    <ListRow
      icon="lifebuoy"
      title="Float plan details"
      detail="People, boat, radio and tow vehicle"
      onPress={() =>
        withAccount(SIGN_IN_FOR_FLOAT_PLAN, () => router.navigate("/float-plan/details"))
      }
    />
  );
}
