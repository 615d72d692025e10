export { BoatSheet as default } from "@/trips/components/BoatSheet";
