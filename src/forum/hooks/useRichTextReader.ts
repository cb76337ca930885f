import { deferred } from "@/hooks/deferred";

export const useRichTextReader = deferred(() => import("@domain/forum/richText"));
