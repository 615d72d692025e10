import { useUnits } from "@/preferences";
import { saveBoat } from "@/preferences/boat";
import { readStore } from "@/services/useStore";
import { useRecordForm } from "@/sync/useRecordForm";
import { BOAT_FIGURES, boatText, boatTextSchema, symbolOf } from "@/trips/boatForm";
import { isProposalEdited } from "@/trips/chatActions";
import { conversation } from "@/trips/conversation";
import { usePlanner } from "@/trips/hooks/usePlanner";
import { announceRetiming } from "@/trips/news";
import { Card } from "@/ui/Card";
import { FieldRow, FormField, NumberField } from "@/ui/FormField";
import { SaveBar } from "@/ui/SaveBar";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { type Boat, MAX_BOAT_NAME_LENGTH } from "@core/records/boat";
import { stateEbbRule } from "@core/trips/planner/limitWording";

export function BoatForm({ boat }: { boat: Boat | null }) {
  const units = useUnits();
  const { plan } = usePlanner();
  const { form, saving } = useRecordForm({
    initialTexts: boatText(boat, units),
    schema: boatTextSchema(units),
    isLong: true,
    async save({ values: entered }) {
      await saveBoat(entered);
      // Edited stops stay, and are timed again for the boat.
      if (conversation.proposal && !isProposalEdited())
        await plan(readStore(conversation.proposal).request);
      announceRetiming(boat, entered);
    },
  });

  const figure = (name: keyof typeof BOAT_FIGURES) => (
    <form.Field name={name}>
      {(field) => (
        <NumberField field={field} label={BOAT_FIGURES[name].label} unit={symbolOf(name, units)} />
      )}
    </form.Field>
  );

  return (
    <Screen kind="sheet" title="Your boat" footer={<SaveBar {...saving} />}>
      <Card>
        <form.Field name="name">
          {(field) => (
            <FormField field={field} label="Name (optional)" maxLength={MAX_BOAT_NAME_LENGTH} />
          )}
        </form.Field>
        <FieldRow>
          {figure("lengthM")}
          {figure("cruiseKt")}
        </FieldRow>
      </Card>
      <Card title="Fuel" aside="A third stays in reserve">
        {figure("cruiseLPerHour")}
        {figure("trollLPerHour")}
        {figure("tankL")}
      </Card>
      <Card title="Limits">
        <FieldRow>
          {figure("windLimitKt")}
          {figure("seaLimitM")}
        </FieldRow>
        <Text variant="small" color="muted">
          Plans turn you for home before the forecast’s steady wind or seas pass these.
        </Text>
        {figure("ebbLimitKt")}
        <Text variant="small" color="muted">
          {`If you leave it empty, ${stateEbbRule(units)} Enter 0 to avoid every ebb.`}
        </Text>
      </Card>
    </Screen>
  );
}
