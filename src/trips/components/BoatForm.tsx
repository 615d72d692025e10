import { useUnits } from "@/preferences";
import { saveBoat } from "@/preferences/boat";
import { readStore } from "@/services/useStore";
import { saveFailure } from "@/sync";
import { BOAT_FIGURES, boatText, boatTextSchema, symbolOf } from "@/trips/boatForm";
import { conversation } from "@/trips/conversation";
import { usePlanner } from "@/trips/hooks/usePlanner";
import { announceRetiming } from "@/trips/news";
import { Card } from "@/ui/Card";
import { FieldRow, FormField, NumberField } from "@/ui/FormField";
import { SaveBar } from "@/ui/SaveBar";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { showToast } from "@/ui/Toast";
import { useDiscardGuard } from "@/ui/useDiscardGuard";
import { type Boat, MAX_BOAT_NAME_LENGTH } from "@core/records/boat";
import { revalidateLogic, useForm, useStore } from "@tanstack/react-form";

export function BoatForm({ uid, boat }: { uid: string; boat: Boat | null }) {
  const units = useUnits();
  const { plan } = usePlanner();
  const schema = boatTextSchema(units);
  const form = useForm({
    defaultValues: boatText(boat, units),
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit: ({ value }) => save(schema.parse(value)),
  });
  const close = useDiscardGuard(!useStore(form.store, (state) => state.isDefaultValue));
  const isValid = useStore(form.store, (state) => state.isValid);
  const isSaving = useStore(form.store, (state) => state.isSubmitting);

  async function save(entered: Boat): Promise<void> {
    try {
      await saveBoat(uid, entered);
    } catch (error) {
      return showToast(saveFailure(error).message);
    }
    if (conversation.proposal) plan(readStore(conversation.proposal).request);
    announceRetiming(boat, entered);
    close();
  }

  const figure = (name: keyof typeof BOAT_FIGURES) => (
    <form.Field name={name}>
      {(field) => (
        <NumberField field={field} label={BOAT_FIGURES[name].label} unit={symbolOf(name, units)} />
      )}
    </form.Field>
  );

  return (
    <Screen
      kind="sheet"
      title="Your boat"
      footer={
        <SaveBar
          failure={isValid ? null : "Check the marked fields."}
          isSaving={isSaving}
          onSave={() => form.handleSubmit()}
        />
      }
    >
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
      </Card>
    </Screen>
  );
}
