import { refreshEntitlement, useEntitlement, useIsPro } from "@/access/entitlement";
import { currentUid, useAccount } from "@/services/session";
import { useStore } from "@/services/useStore";
import { Chips } from "@/ui/Chips";
import { standIns } from "@dev/device/urls";
import { TEST_PLANS, type TestPlan } from "@dev/logins";
import { Section } from "@dev/panel/Section";
import { exposeToTests } from "@dev/testHooks";
import { fakeStoreState, MANNERS, setStoreManner } from "./storeBilling";

const choicesOf = <Value extends string>(values: readonly Value[]) =>
  values.map((value) => ({ value, label: value[0].toUpperCase() + value.slice(1) }));

async function setPlan(plan: TestPlan): Promise<void> {
  await standIns.post("/plan", { uid: currentUid(), plan });
  await refreshEntitlement();
}

exposeToTests({ setPlan });

export function StoreSection() {
  const entitlement = useEntitlement();
  const isPro = useIsPro();
  const plan = entitlement && !isPro ? "expired" : (entitlement?.tier ?? "free");
  const { manner } = useStore(fakeStoreState);
  return (
    <>
      {useAccount() && (
        <Section title="Put this account on a plan">
          <Chips label="Plan" choices={choicesOf(TEST_PLANS)} value={plan} onChange={setPlan} />
        </Section>
      )}
      <Section title="Store">
        <Chips
          label="Store"
          choices={choicesOf(MANNERS)}
          value={manner}
          onChange={setStoreManner}
        />
      </Section>
    </>
  );
}
