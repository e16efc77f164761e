import type { Store } from "@shelftrail/domain/api/stores";
import * as Linking from "expo-linking";
import { Platform } from "react-native";

type Destination = Pick<Store, "name" | "address" | "lat" | "lon" | "pinConfirmed">;

/** A `geo:` link ends its label at a parenthesis, which `encodeURIComponent` leaves alone. */
const encode = (text: string) =>
  encodeURIComponent(text).replaceAll("(", "%28").replaceAll(")", "%29");

/** Hands a store to the device's maps app. A pin that is only a guess goes by its address instead. */
export async function openDirections({ name, address, lat, lon, pinConfirmed }: Destination) {
  const byAddress = !pinConfirmed && address !== "";
  const place = byAddress ? encode(address) : `${lat},${lon}`;
  const inBrowser = `https://www.google.com/maps/dir/?api=1&destination=${place}`;
  if (Platform.OS === "web") {
    window.open(inBrowser, "_blank", "noopener");
    return;
  }
  const inApp =
    Platform.OS === "ios"
      ? `https://maps.apple.com/?daddr=${place}`
      : `geo:0,0?q=${place}${byAddress ? "" : `(${encode(name)})`}`;
  await Linking.openURL(inApp).catch(() => Linking.openURL(inBrowser));
}
