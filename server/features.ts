import { accountFeature } from "@server/account/feature";
import { adminFeature } from "@server/admin/feature";
import { divesFeature } from "@server/dives/feature";
import type { Feature } from "@server/feature";
import { forumFeature } from "@server/forum/feature";
import { friendsFeature } from "@server/friends/feature";
import { invitationsFeature } from "@server/invitations/feature";
import { logbookFeature } from "@server/logbook/feature";
import { mediaFeature } from "@server/media/feature";
import { messagesFeature } from "@server/messages/feature";
import { moderationFeature } from "@server/moderation/feature";
import { pointsFeature } from "@server/points/feature";
import { privacyFeature } from "@server/privacy/feature";
import { profileFeature } from "@server/profile/feature";
import { safetyFeature } from "@server/safety/feature";
import { siteFeature } from "@server/site/feature";
import { supportFeature } from "@server/support/feature";

export const features: Feature[] = [
  siteFeature,
  mediaFeature,
  pointsFeature,
  invitationsFeature,
  accountFeature,
  friendsFeature,
  messagesFeature,
  safetyFeature,
  divesFeature,
  logbookFeature,
  forumFeature,
  profileFeature,
  supportFeature,
  moderationFeature,
  privacyFeature,
  adminFeature,
];
