export { ImportEverythingSheet as default } from "@/account/components/ImportEverythingSheet";
