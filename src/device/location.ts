import * as Location from "expo-location";

export interface Fix {
  lat: number;
  lng: number;
  accuracyM: number | null;
  /** By the device's clock. */
  takenAt: number;
}

/** Once it is `blocked`, the system no longer asks, and only its settings can allow it. */
export type LocationAccess = "granted" | "refused" | "blocked";

const PATIENCE_MS = 30_000;

/** A browser would otherwise answer with a position of any age. */
const FRESH_FIX = { accuracy: Location.Accuracy.High, maximumAge: 0 };

async function accessBy(permission: Promise<Location.PermissionResponse>): Promise<LocationAccess> {
  const answer = await permission.catch(() => null);
  // A browser that is allowed but has no position yet gives this status with `granted: false`.
  if (answer?.status === "granted") return "granted";
  return answer?.canAskAgain === false ? "blocked" : "refused";
}

export const askForLocation = () => accessBy(Location.requestForegroundPermissionsAsync());
export const locationAccess = () => accessBy(Location.getForegroundPermissionsAsync());

export function fixOf({ coords, timestamp }: Location.LocationObject): Fix {
  return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy, takenAt: timestamp };
}

/** Where the device is now, or null if it cannot tell. Ask for the permission first. */
export function currentFix(): Promise<Fix | null> {
  return new Promise((answer) => {
    const timer = setTimeout(() => answer(null), PATIENCE_MS);
    void Location.getCurrentPositionAsync(FRESH_FIX)
      .then(fixOf, () => null)
      .then(answer)
      .finally(() => clearTimeout(timer));
  });
}
