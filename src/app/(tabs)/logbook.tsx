export { Logbook as default } from "@/logbook/components/Logbook";
