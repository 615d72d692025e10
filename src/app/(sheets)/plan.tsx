export { PlanChat as default } from "@/trips/components/PlanChat";
