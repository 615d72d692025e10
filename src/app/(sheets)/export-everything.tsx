export { ExportEverythingSheet as default } from "@/account/components/ExportEverythingSheet";
