export { ConditionsScreen as default } from "@/week/components/ConditionsScreen";
