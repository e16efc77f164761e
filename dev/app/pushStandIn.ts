import { v4 as uuid } from "uuid";
import type { PushService } from "../../services/pushService";

const token = `ExponentPushToken[dev-${uuid().slice(0, 8)}]`;
const neverFires = () => () => {};

/** A token for the dev push receiver, whose page lists what a phone would have been sent. */
export const pushStandIn: PushService = {
  token: async () => token,
  onTap: neverFires,
  onArrival: neverFires,
  clearNotices: async () => {},
};
