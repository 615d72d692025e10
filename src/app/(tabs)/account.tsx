import { AboutCard } from "@/account/components/AboutCard";
import { DataCard } from "@/account/components/DataCard";
import { HomePortRow } from "@/account/components/HomePortRow";
import { IdentityCard } from "@/account/components/IdentityCard";
import { LeaveCard } from "@/account/components/LeaveCard";
import { ThemeCard } from "@/account/components/ThemeCard";
import { UnitsCard } from "@/account/components/UnitsCard";
import { PlanCard } from "@/billing/components/PlanCard";
import { FloatPlanRow } from "@/floatPlan/components/FloatPlanRow";
import { MyWaterRow } from "@/myWater/components/MyWaterList";
import { PacksRow } from "@/offline/components/PackList";
import { useAccount } from "@/services/session";
import { BoatRow } from "@/trips/components/BoatRow";
import { ListCard } from "@/ui/List";
import { Screen } from "@/ui/Screen";

export default function AccountTab() {
  const isSignedIn = useAccount() !== null;
  return (
    <Screen kind="tab" title="Account">
      <IdentityCard />
      <PlanCard />
      <ListCard>
        <HomePortRow />
        <BoatRow />
        <FloatPlanRow />
        <MyWaterRow />
        <PacksRow />
      </ListCard>
      <UnitsCard />
      <ThemeCard />
      {isSignedIn && <DataCard />}
      <AboutCard />
      {isSignedIn && <LeaveCard />}
    </Screen>
  );
}
