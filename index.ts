// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";
import "@/shell/translations";
// The system may start the app for one of these tasks alone, with no screen.
import "@/safety/pingTask";
import "@/safety/surfaceTask";
import "expo-router/entry";
