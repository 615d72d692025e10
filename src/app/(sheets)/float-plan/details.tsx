export { FloatPlanDetailsSheet as default } from "@/floatPlan/components/FloatPlanDetailsSheet";
