export { PositionSheet as default } from "@/helm/components/PositionSheet";
