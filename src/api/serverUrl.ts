import Constants from "expo-constants";

const { extra, hostUri } = Constants.expoConfig ?? {};

/** A build that names no server uses the machine from which it loads its code. */
export const SERVER_URL: string =
  extra?.serverUrl ?? `http://${hostUri?.replace(/:\d+$/, "")}:${process.env.EXPO_PUBLIC_SERVER_PORT}`;
