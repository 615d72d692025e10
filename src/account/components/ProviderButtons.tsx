import { PROVIDERS } from "@/account/providers";
import { signInWithProvider } from "@/account/signIn";
import { explainError } from "@/services/api";
import { Button } from "@/ui/Button";
import { Notice } from "@/ui/Notice";
import { themedStyles } from "@/ui/theme";
import { keysOf } from "@core/util/collections";
import { useMutation } from "@tanstack/react-query";

export function ProviderButtons() {
  const styles = useStyles();
  const { mutate, isPending, variables, error } = useMutation({ mutationFn: signInWithProvider });
  return (
    <>
      {keysOf(PROVIDERS).map((provider) => (
        <Button
          key={provider}
          kind="soft"
          color="text"
          icon={provider}
          label={`Continue with ${PROVIDERS[provider].name}`}
          style={styles.outlined}
          disabled={isPending}
          busy={isPending && variables === provider}
          onPress={() => mutate(provider)}
        />
      ))}
      {error && <Notice tone="error">{explainError(error)}</Notice>}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  outlined: { backgroundColor: palette.surface, borderWidth: 1, borderColor: palette.outline },
}));
