export { SeasonSheet as default } from "@/season/components/SeasonSheet";
