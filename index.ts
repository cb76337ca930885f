// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";
import "@/shell/translations";
// The system may start the app for this task alone, with no screen.
import "@/safety/pingTask";
import "expo-router/entry";
