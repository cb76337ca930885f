import type { MemberCard } from "@domain/account/member";
import type { Paged } from "@domain/endpoint";
import type { Language } from "@domain/language";
import type { Media } from "@domain/media/api";

export interface Category {
  id: number;
  name: string;
  nameTr: string;
  description: string;
  descriptionTr: string;
  icon: "swimmer" | "fish" | "camera" | "lifebuoy" | "settings" | "waves" | "people" | "forum";
  sortOrder: number;
  topicCount: number;
}

export function categoryName(category: Pick<Category, "name" | "nameTr">, language: Language): string {
  return language === "tr" ? category.nameTr : category.name;
}

export function categoryDescription(category: Category, language: Language): string {
  return language === "tr" ? category.descriptionTr : category.description;
}

export interface ForumStatistics {
  topics: number;
  posts: number;
  members: number;
}

/** Both are null for a member who is erased or waiting to be. */
export interface Authored {
  authorId: string | null;
  author: MemberCard | null;
}

export interface Topic extends Authored {
  id: string;
  categoryId: number;
  /** Null once its author has had their posts erased. */
  title: string | null;
  pinned: boolean;
  locked: boolean;
  hidden: boolean;
  replyCount: number;
  hasMedia: boolean;
  /** The caller has blocked its author. */
  blocked: boolean;
  lastPosition: number;
  /** The position of the first post that the caller has not read. Null when there is none. */
  unreadFrom: number | null;
  lastPostAt: string;
}

/** A `body` is null when the post is deleted, or is hidden and the caller is no moderator. */
export interface Quote extends Authored {
  id: string;
  body: string | null;
  hidden: boolean;
  deleted: boolean;
  /** The caller has blocked its author. */
  blocked: boolean;
}

export interface Post extends Quote {
  topicId: string;
  /** The opening post is 0. */
  position: number;
  quotedPostId: string | null;
  /** The quoted post as it is now, with only the start of its body. */
  quote: Quote | null;
  media: Media[];
  likeCount: number;
  liked: boolean;
  createdAt: string;
  editedAt: string | null;
}

export interface TopicPage extends Paged<Post> {
  topic: Topic;
  previousCursor: string | null;
}

/** A text in pieces. Those that the search found are marked. */
export type MarkedText = { text: string; marked: boolean }[];

export interface SearchHit extends Authored {
  /** The post's id. */
  id: string;
  topicId: string;
  categoryId: number;
  /** A topic is found by its title and its opening post. */
  kind: "topic" | "post";
  title: string | null;
  markedTitle: MarkedText;
  excerpt: MarkedText;
  blocked: boolean;
  createdAt: string;
}
