export { OldLogSheet as default } from "@/logbook/oldLog/OldLogSheet";
