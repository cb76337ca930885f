// Hermes has no Intl.PluralRules, which i18next needs.
import "intl-pluralrules";
import "@/shell/translations";
import "expo-router/entry";
