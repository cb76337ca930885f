export type FriendsEvents = { type: "friends.changed" };
