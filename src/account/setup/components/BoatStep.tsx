import { finishSetup, keepBoatText, showStep } from "@/account/setup/steps";
import { useUnits } from "@/preferences";
import { offerBoat, useBoat } from "@/preferences/boat";
import { explainError } from "@/services/api";
import { setupState } from "@/services/storedStates";
import { readStore } from "@/services/useStore";
import { BOAT_FIGURES, boatText, boatTextSchema, symbolOf } from "@/trips/boatForm";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { FieldRow, NumberField } from "@/ui/FormField";
import { Notice } from "@/ui/Notice";
import { layout, Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { showToast } from "@/ui/Toast";
import type { Port } from "@core/chart";
import { assumedHandling } from "@core/records/boat";
import { revalidateLogic, useForm } from "@tanstack/react-form";
import { pick } from "es-toolkit/object";
import { useState } from "react";
import { StepPage } from "./StepPage";

export function BoatStep({ port }: { port: Port }) {
  const units = useUnits();
  const boat = useBoat();
  const schema = boatTextSchema(units);
  const [defaultValues] = useState(() => ({
    ...boatText(boat ?? pick(assumedHandling(port), ["windLimitKt", "seaLimitM"]), units),
    ...readStore(setupState).boatTexts,
  }));
  const form = useForm({
    defaultValues,
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    listeners: { onChange: ({ fieldApi }) => keepBoatText(fieldApi.name, fieldApi.state.value) },
    onSubmit: ({ value }) =>
      offerBoat(schema.parse(value)).then(
        () => finishSetup(port),
        (error) => showToast(explainError(error)),
      ),
  });

  const figure = (name: keyof typeof BOAT_FIGURES) => (
    <form.Field name={name}>
      {(field) => (
        <NumberField field={field} label={BOAT_FIGURES[name].label} unit={symbolOf(name, units)} />
      )}
    </form.Field>
  );

  const buttons = (
    <>
      <form.Subscribe selector={({ isValid }) => isValid}>
        {(isValid) => !isValid && <Notice tone="error">Check the marked fields, or skip.</Notice>}
      </form.Subscribe>
      <Row>
        <Button kind="soft" label="Skip" style={layout.fill} onPress={() => finishSetup(port)} />
        <Button label="Save boat" style={layout.fill} onPress={() => void form.handleSubmit()} />
      </Row>
    </>
  );

  return (
    <StepPage step="boat" title="Your boat" footer={buttons} onBack={() => showStep("fish")}>
      <Text color="muted">
        With these, plans count your fuel and say when to turn for home. You can add them later
        under Account.
      </Text>
      <Card>
        <FieldRow>
          {figure("lengthM")}
          {figure("cruiseKt")}
        </FieldRow>
        <FieldRow>
          {figure("cruiseLPerHour")}
          {figure("trollLPerHour")}
        </FieldRow>
        {figure("tankL")}
      </Card>
      <Card title="Limits" aside="Set your own">
        <FieldRow>
          {figure("windLimitKt")}
          {figure("seaLimitM")}
        </FieldRow>
      </Card>
    </StepPage>
  );
}
