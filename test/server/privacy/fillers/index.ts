import { fillAccount } from "@test/server/privacy/fillers/account";
import { fillAdmin } from "@test/server/privacy/fillers/admin";
import { fillDives } from "@test/server/privacy/fillers/dives";
import { fillForum } from "@test/server/privacy/fillers/forum";
import { fillFriends } from "@test/server/privacy/fillers/friends";
import { fillInvitations } from "@test/server/privacy/fillers/invitations";
import { fillLogbook } from "@test/server/privacy/fillers/logbook";
import { fillMedia } from "@test/server/privacy/fillers/media";
import { fillMessages } from "@test/server/privacy/fillers/messages";
import { fillModeration } from "@test/server/privacy/fillers/moderation";
import { fillSafety } from "@test/server/privacy/fillers/safety";
import { fillSupport } from "@test/server/privacy/fillers/support";

const FILLERS = [
  fillAccount,
  fillMedia,
  fillInvitations,
  fillFriends,
  fillMessages,
  fillSafety,
  fillDives,
  fillLogbook,
  fillForum,
  fillSupport,
  fillModeration,
  fillAdmin,
];

/** Has the member use every feature. What a filler returns is handed to those after it. */
export async function fillEveryFeature(context) {
  for (const fill of FILLERS) Object.assign(context, await fill(context));
}
