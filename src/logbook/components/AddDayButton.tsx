import { withAccount } from "@/access/signInGate";
import { useHomePort } from "@/preferences/ports";
import { useNow } from "@/services/useNow";
import { Button } from "@/ui/Button";
import { DateTimeField } from "@/ui/DateTimeField";
import { Dialog } from "@/ui/Dialog";
import { Text } from "@/ui/Text";
import { formatDay, typedDaySchema } from "@core/format/typedTime";
import { dayAt } from "@core/logbook";
import { revalidateLogic, useForm } from "@tanstack/react-form";
import { router } from "expo-router";
import { type ComponentProps, useState } from "react";
import { z } from "zod";

/** Starts a day that left no record of its own: one with no fish, track or trip. */
export function AddDayButton(look: Pick<ComponentProps<typeof Button>, "kind" | "icon" | "style">) {
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Button {...look} label="Add a day" onPress={() => setIsAsking(true)} />
      {isAsking && <DateDialog onClose={() => setIsAsking(false)} />}
    </>
  );
}

function DateDialog({ onClose }: { onClose(): void }) {
  const today = dayAt(useNow(), useHomePort().timeZone);
  const schema = z.object({
    day: typedDaySchema.refine((day) => day <= today, "That is in the future"),
  });
  const form = useForm({
    defaultValues: { day: formatDay(today) },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: schema },
    onSubmit({ value }) {
      const { day } = schema.parse(value);
      onClose();
      withAccount("Sign in to add a day.", () => router.navigate(`/recap/${day}/edit`));
    },
  });
  return (
    <Dialog title="Add a day" onClose={onClose}>
      <Text color="muted">A day with no fish and no track counts in your season too.</Text>
      <form.Field name="day">
        {(field) => <DateTimeField field={field} mode="date" label="Date" />}
      </form.Field>
      <Button label="Continue" onPress={() => void form.handleSubmit()} />
    </Dialog>
  );
}
