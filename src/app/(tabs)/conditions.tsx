export { ConditionsScreen as default } from "@/conditions/components/ConditionsScreen";
