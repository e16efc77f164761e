import { listEntries } from "../audit/entries";
import { dropImport } from "../sheets/import/forget";
import { importJob } from "../sheets/import/longImport";
import { importHandler } from "../sheets/import/upload";
import type { Subject } from "../subject";
import { giveAccessLink, signOutMember } from "./access";
import { editCompany } from "./company";
import { editMember, invite, inviteAgain } from "./edit";
import { teamImporter } from "./import/teamImporter";
import { listMembers, showMember, summariseTeam } from "./members";
import { judgePhoto } from "./photoReview";
import { deleteMember, eraseMember, eraseOwnAccount } from "./removal";
import { deactivate, reactivate } from "./status";
import { mailNewTeam } from "./supervision";

export const team: Subject = {
  handlers: [
    listMembers,
    summariseTeam,
    showMember,
    invite,
    inviteAgain,
    editMember,
    judgePhoto,
    deactivate,
    reactivate,
    signOutMember,
    giveAccessLink,
    deleteMember,
    eraseMember,
    eraseOwnAccount,
    editCompany,
    listEntries,
    importHandler(teamImporter),
  ],
  jobs: [mailNewTeam, importJob(teamImporter), dropImport],
};
