export { ReturnClockSheet as default } from "@/returnClock/components/ReturnClockSheet";
