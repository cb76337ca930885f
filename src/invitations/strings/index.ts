export { default as en } from "./en.json";
export { default as tr } from "./tr.json";
