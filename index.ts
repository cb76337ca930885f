import "@/shell/pluralRules";
import "@/shell/translations";
// The system may start the app for one of these tasks alone, with no screen.
import "@/safety/pingTask";
import "@/safety/surfaceTask";
import "expo-router/entry";
