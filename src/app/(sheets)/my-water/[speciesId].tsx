export { RangesSheet as default } from "@/myWater/components/RangesSheet";
