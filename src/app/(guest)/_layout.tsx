export { default } from "@/shell/components/GuestGate";
