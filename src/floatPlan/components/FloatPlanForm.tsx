import { saveFloatPlanDetails } from "@/floatPlan/details";
import { useRecordForm } from "@/sync/useRecordForm";
import { Button } from "@/ui/Button";
import { Card, Divider } from "@/ui/Card";
import { FormField } from "@/ui/FormField";
import { SaveBar } from "@/ui/SaveBar";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import {
  type FloatPlanDetails,
  floatPlanDetailsSchema,
  MAX_PEOPLE,
  type Person,
} from "@core/records/floatPlan";
import { Fragment } from "react";
import type { TextInputProps } from "react-native";

type TextName =
  | Exclude<keyof FloatPlanDetails, "people">
  | `people[${number}].${Exclude<keyof Person, "isAboard">}`;

const NEW_PERSON: Person = { name: "", phone: "", note: "", isAboard: true };
const AS_CODE: TextInputProps = { autoCapitalize: "characters", autoCorrect: false };

export function FloatPlanForm({ details }: { details: FloatPlanDetails }) {
  const { form, saving } = useRecordForm({
    initialTexts: details,
    schema: floatPlanDetailsSchema,
    isLong: true,
    save: ({ values }) => saveFloatPlanDetails(values),
  });

  const text = (name: TextName, label: string, input: TextInputProps) => (
    <form.Field name={name}>
      {(field) => <FormField field={field} label={label} {...input} />}
    </form.Field>
  );

  return (
    <Screen kind="sheet" title="Float plan details" footer={<SaveBar {...saving} />}>
      <Text variant="small" color="muted">
        What rescuers ask for. It is kept with your account for the float plans that you share, and
        never goes to the AI.
      </Text>
      <form.Field name="people" mode="array">
        {(people) => (
          <Card title="People" aside="You and your crew">
            {people.state.value.map((_, at) => (
              <Fragment key={at}>
                {text(`people[${at}].name`, `Name of person ${at + 1}`, {
                  autoCapitalize: "words",
                })}
                {text(`people[${at}].phone`, "Phone", {
                  "aria-label": `Phone of person ${at + 1}`,
                  keyboardType: "phone-pad",
                })}
                {text(`people[${at}].note`, "Age and medical needs", {
                  "aria-label": `Age and medical needs of person ${at + 1}`,
                })}
                <Button
                  kind="plain"
                  color="danger"
                  label={`Remove person ${at + 1}`}
                  onPress={() => people.removeValue(at)}
                />
                <Divider />
              </Fragment>
            ))}
            {people.state.value.length < MAX_PEOPLE ? (
              <Button
                kind="soft"
                icon="account-plus-outline"
                label="Add a person"
                onPress={() => people.pushValue(NEW_PERSON)}
              />
            ) : (
              <Text variant="small" color="muted">{`The list holds ${MAX_PEOPLE} people.`}</Text>
            )}
          </Card>
        )}
      </form.Field>
      <Card title="Boat">
        {text("boatDescription", "Description", { placeholder: "Make, colors, engines" })}
        {text("registration", "Registration or documentation number", AS_CODE)}
        {text("survivalGear", "Survival gear", { placeholder: "Raft, suits, flares" })}
      </Card>
      <Card title="Radio and beacon">
        {text("radio", "Radio", { placeholder: "Call sign, satellite phone" })}
        {text("mmsi", "MMSI", { keyboardType: "number-pad" })}
        {text("beacon", "Beacon", { ...AS_CODE, placeholder: "EPIRB or PLB, and its ID" })}
      </Card>
      <Card title="Tow vehicle">
        {text("vehicle", "Vehicle", { placeholder: "Color, make and model" })}
        {text("licensePlates", "License plates", {
          ...AS_CODE,
          placeholder: "Vehicle and trailer",
        })}
        {text("parkedAt", "Parked at", { placeholder: "Ramp or marina" })}
      </Card>
    </Screen>
  );
}
