import { SignInSteps } from "@/account/components/SignInSteps";
import { useCloseOnSignIn } from "@/account/signInGate";

export default function SignInSheet() {
  useCloseOnSignIn();
  return <SignInSteps />;
}
