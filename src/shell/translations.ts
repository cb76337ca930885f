import * as account from "@/account/strings";
import * as admin from "@/admin/strings";
import * as dives from "@/dives/strings";
import * as forum from "@/forum/strings";
import * as friends from "@/friends/strings";
import * as invitations from "@/invitations/strings";
import * as logbook from "@/logbook/strings";
import * as map from "@/map/strings";
import * as media from "@/media/strings";
import * as messages from "@/messages/strings";
import * as moderation from "@/moderation/strings";
import * as points from "@/points/strings";
import * as privacy from "@/privacy/strings";
import * as profile from "@/profile/strings";
import * as safety from "@/safety/strings";
import * as settings from "@/settings/strings";
import * as shell from "@/shell/strings";
import * as support from "@/support/strings";
import * as ui from "@/ui/strings";
import { LANGUAGES, type Language } from "@domain/language";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";

/** Each feature's strings are a namespace of its own name. */
const STRINGS = {
  account,
  admin,
  dives,
  forum,
  friends,
  invitations,
  logbook,
  map,
  media,
  messages,
  moderation,
  points,
  privacy,
  profile,
  safety,
  settings,
  shell,
  support,
  ui,
};

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "ui";
    resources: { [Namespace in keyof typeof STRINGS]: (typeof STRINGS)[Namespace]["en"] };
  }
}

function stringsIn(language: Language) {
  return Object.fromEntries(
    Object.entries(STRINGS).map(([namespace, strings]) => [namespace, strings[language]]),
  );
}

void i18next.use(initReactI18next).init({
  resources: Object.fromEntries(LANGUAGES.map((language) => [language, stringsIn(language)])),
  ns: Object.keys(STRINGS),
  defaultNS: "ui",
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  // React never reads text as markup.
  interpolation: { escapeValue: false },
});
