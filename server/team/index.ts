import type { Subject } from "../subject";
import { editCompany } from "./company";
import { editMember, invite, inviteAgain } from "./edit";
import { listMembers, showMember, summariseTeam } from "./members";

export const team: Subject = {
  handlers: [listMembers, summariseTeam, showMember, invite, inviteAgain, editMember, editCompany],
};
