export { default } from "@/shell/components/MemberGate";

/** A screen that a link opens has the tabs under it. */
export const unstable_settings = { anchor: "(tabs)" };
