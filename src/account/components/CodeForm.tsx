import { requestCode, signInWithCode } from "@/account/signIn";
import { explainError } from "@/services/api";
import { Button } from "@/ui/Button";
import { FONT } from "@/ui/fonts";
import { FormField } from "@/ui/FormField";
import { Notice } from "@/ui/Notice";
import { Text } from "@/ui/Text";
import { CODE_DIGITS, CODE_LIFETIME_MINUTES, codeSchema } from "@core/account/signIn";
import { revalidateLogic, useForm } from "@tanstack/react-form";
import { useMutation } from "@tanstack/react-query";
import { StyleSheet } from "react-native";
import { z } from "zod";

interface Props {
  email: string;
  /**
   * The code from the mail's link. It is not submitted by itself, since a stranger's link could
   * sign the user in to the stranger's account.
   */
  linkedCode: string;
  onChangeEmail(): void;
}

export function CodeForm({ email, linkedCode, onChangeEmail }: Props) {
  const signingIn = useMutation({ mutationFn: signInWithCode });
  const resending = useMutation({ mutationFn: requestCode });
  const form = useForm({
    defaultValues: { code: linkedCode },
    validationLogic: revalidateLogic(),
    validators: { onDynamic: z.object({ code: codeSchema }) },
    onSubmit({ value }) {
      resending.reset();
      if (!signingIn.isPending) signingIn.mutate({ email, ...value });
    },
  });
  const submit = () => void form.handleSubmit();

  function resend() {
    signingIn.reset();
    resending.mutate(email);
  }

  const failure = signingIn.error ?? resending.error;
  return (
    <>
      <Text color="muted">
        We sent a {CODE_DIGITS}-digit code to <Text variant="bodyStrong">{email}</Text>. It works
        for {CODE_LIFETIME_MINUTES} minutes.
      </Text>
      <form.Field name="code">
        {(field) => (
          <FormField
            field={field}
            label="Code"
            style={styles.code}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus={!linkedCode}
            onSubmitEditing={submit}
          />
        )}
      </form.Field>
      {failure && <Notice tone="error">{explainError(failure)}</Notice>}
      {resending.isSuccess && <Notice tone="good">A new code is on its way.</Notice>}
      <Button label="Sign in" busy={signingIn.isPending} onPress={submit} />
      <Button kind="plain" label="Send a new code" busy={resending.isPending} onPress={resend} />
      <Button kind="plain" label="Use another address" onPress={onChangeEmail} />
    </>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: FONT.bold, fontSize: 28, letterSpacing: 8, textAlign: "center" },
});
