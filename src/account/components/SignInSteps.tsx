import { useSignInReason } from "@/access/signInGate";
import { layout } from "@/ui/Row";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { emailSchema } from "@core/account/signIn";
import { router, useLocalSearchParams } from "expo-router";
import { CodeForm } from "./CodeForm";
import { EmailForm } from "./EmailForm";
import { ProviderButtons } from "./ProviderButtons";

const USUAL_REASON = "Keep your catches, waypoints and trips on every phone.";

/**
 * The sign-in sheet: the address, then the code. The step is in the route's parameters, so that the
 * mail's link can open the second.
 */
export function SignInSteps() {
  const reason = useSignInReason() ?? USUAL_REASON;
  const { email: address = "", code = "" } = useLocalSearchParams<{
    email?: string;
    code?: string;
  }>();
  // The router decodes a phone's link twice, which turns the plus of "name+tag@" into a space.
  const email = emailSchema.safeParse(String(address).replace(/ /g, "+")).data;
  const goTo = (next?: string) => router.setParams({ email: next, code: undefined });

  if (email) {
    return (
      <Screen kind="sheet" title="Check your email">
        <CodeForm
          key={email + code}
          email={email}
          linkedCode={String(code)}
          onChangeEmail={() => goTo()}
        />
      </Screen>
    );
  }
  return (
    <Screen kind="sheet" title="Sign in">
      <Text color="muted">{reason} An account is free and needs no password.</Text>
      <EmailForm onSent={goTo} />
      <Text variant="small" color="muted" style={layout.centerText}>
        or
      </Text>
      <ProviderButtons />
    </Screen>
  );
}
