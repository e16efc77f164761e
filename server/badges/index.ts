import type { Subject } from "../subject";
import { giveVerdict, showOwnBadge } from "./check";
import { serveDoorPage } from "./door";
import { reissue, renew, revoke } from "./manage";

export const badges: Subject = {
  handlers: [showOwnBadge, giveVerdict, serveDoorPage, revoke, renew, reissue],
};
