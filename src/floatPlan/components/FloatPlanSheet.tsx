import { togglePersonAboard, useFloatPlanDetails } from "@/floatPlan/details";
import { useUnits } from "@/preferences";
import { useBoat } from "@/preferences/boat";
import { explainError } from "@/services/api";
import { OnceLoaded } from "@/sync/components/OnceLoaded";
import { shareFloatPlan } from "@/trips/sharedPlans";
import { useTimedTrip } from "@/trips/timedTrips";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { EmptyState } from "@/ui/EmptyState";
import { Icon } from "@/ui/Icon";
import { List } from "@/ui/List";
import { ListRow } from "@/ui/ListRow";
import { Notice } from "@/ui/Notice";
import { layout } from "@/ui/Row";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { showToast } from "@/ui/Toast";
import { counted } from "@core/format/units";
import type { Person } from "@core/records/floatPlan";
import { listOf } from "@core/trips/planner";
import { floatPlan, floatPlanOmissions } from "@core/trips/planner/floatPlan";
import { router } from "expo-router";
import { FloatPlanRow } from "./FloatPlanRow";

const showFailure = (error: unknown) => showToast(explainError(error));

/** A charted trip's float plan, to be read over and shared. The crew differs from trip to trip. */
export function FloatPlanSheet({ tripId }: { tripId: string }) {
  const trip = useTimedTrip(tripId);
  const details = useFloatPlanDetails();
  const boat = useBoat();
  const units = useUnits();
  if (trip?.status !== "charted") {
    return (
      <Screen kind="sheet" title="Float plan">
        <OnceLoaded>
          <EmptyState
            icon="lifebuoy"
            title="A float plan needs a charted trip"
            action={{ label: "Plan trip", onPress: () => router.replace("/plan") }}
          />
        </OnceLoaded>
      </Screen>
    );
  }

  const text = floatPlan(trip, boat, details, units);
  const omissions = floatPlanOmissions(details);
  const share = () => shareFloatPlan(trip, text).catch(showFailure);
  return (
    <Screen
      kind="sheet"
      title="Float plan"
      footer={
        <>
          <Text variant="smallStrong" style={layout.centerText}>
            Blueseam alerts nobody if you are overdue.
          </Text>
          <Button label="Share float plan" icon="export-variant" onPress={share} />
        </>
      }
    >
      {omissions.length > 0 && (
        <Notice tone="caution" lead="Rescuers will ask for more.">
          {`Add ${listOf(omissions, "and")}.`}
        </Notice>
      )}
      <CrewCard people={details.people} />
      <Card title="For someone ashore">
        <Text variant="small" selectable>
          {text}
        </Text>
      </Card>
      <Text variant="small" color="muted">
        Tell your contact when you are back, and if the plan changes.
      </Text>
    </Screen>
  );
}

function CrewCard({ people }: { people: readonly Person[] }) {
  const count = people.filter(({ isAboard }) => isAboard).length;
  return (
    <Card title="Who is aboard?" aside={count > 0 ? counted(count, "person", "people") : undefined}>
      <List>
        {people.map(({ name, phone, isAboard }, index) => (
          <ListRow
            key={index}
            role="checkbox"
            aria-checked={isAboard}
            title={name}
            detail={phone || undefined}
            leading={
              <Icon
                name={isAboard ? "checkbox-marked" : "checkbox-blank-outline"}
                color={isAboard ? "accent" : "outline"}
              />
            }
            trailing={null}
            onPress={() => togglePersonAboard(index).catch(showFailure)}
          />
        ))}
        <FloatPlanRow />
      </List>
    </Card>
  );
}
