import { useCloseOnSignIn } from "@/access/signInGate";
import { SignInSteps } from "@/account/components/SignInSteps";

export default function SignInSheet() {
  useCloseOnSignIn();
  return <SignInSteps />;
}
