import { DeleteAccountSheet } from "@/account/components/DeleteAccountSheet";
import { CancelBeforeDeleting } from "@/billing/components/CancelBeforeDeleting";

export default function DeleteAccountSteps() {
  return (
    <CancelBeforeDeleting>
      <DeleteAccountSheet />
    </CancelBeforeDeleting>
  );
}
