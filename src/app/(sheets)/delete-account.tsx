export { DeleteAccountSheet as default } from "@/account/components/DeleteAccountSheet";
