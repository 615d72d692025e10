export { ImportSheet as default } from "@/saved/components/ImportSheet";
