export { default } from "@/account/components/Welcome";
