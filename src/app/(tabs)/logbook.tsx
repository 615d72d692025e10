export { LogbookTab as default } from "@/logbook/components/LogbookTab";
