import { importJob } from "../sheets/import/longImport";
import { importHandler } from "../sheets/import/upload";
import type { Subject } from "../subject";
import { editCompany } from "./company";
import { editMember, invite, inviteAgain } from "./edit";
import { teamImporter } from "./import/teamImporter";
import { listMembers, showMember, summariseTeam } from "./members";
import { judgePhoto } from "./photoReview";
import { deleteMember, eraseOwnAccount } from "./removal";
import { deactivate, reactivate } from "./status";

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
    deleteMember,
    eraseOwnAccount,
    editCompany,
    importHandler(teamImporter),
  ],
  jobs: [importJob(teamImporter)],
};
