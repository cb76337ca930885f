export { default } from "@/forum/components/ForumHome";
