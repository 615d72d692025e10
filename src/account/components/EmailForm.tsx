import { requestCode } from "@/account/signIn";
import { explainError } from "@/services/api";
import { Button } from "@/ui/Button";
import { FormField } from "@/ui/FormField";
import { Notice } from "@/ui/Notice";
import { emailSchema } from "@core/account/signIn";
import { revalidateLogic, useForm } from "@tanstack/react-form";
import { useMutation } from "@tanstack/react-query";
import { z } from "zod";

export function EmailForm({ onSent }: { onSent(email: string): void }) {
  const sending = useMutation({ mutationFn: requestCode });
  const form = useForm({
    defaultValues: { email: "" },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: z.object({ email: emailSchema }) },
    onSubmit({ value }) {
      const email = emailSchema.parse(value.email);
      if (!sending.isPending) sending.mutate(email, { onSuccess: () => onSent(email) });
    },
  });
  const submit = () => void form.handleSubmit();

  return (
    <>
      <form.Field name="email">
        {(field) => (
          <FormField
            field={field}
            label="Email address"
            placeholder="name@example.com"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="send"
            onSubmitEditing={submit}
          />
        )}
      </form.Field>
      {sending.error && <Notice tone="error">{explainError(sending.error)}</Notice>}
      <Button label="Email me a code" busy={sending.isPending} onPress={submit} />
    </>
  );
}
