export { SavedTab as default } from "@/saved/components/SavedTab";
