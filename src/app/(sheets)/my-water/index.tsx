export { MyWaterList as default } from "@/myWater/components/MyWaterList";
