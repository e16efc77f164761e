import type { Subject } from "../subject";
import { forgetExpired } from "./expiry";
import { acceptInvitation } from "./invitations";
import { mailConfirmation, mailInvitation, mailMagicLinks } from "./linkMail";
import { askForMagicLink, signInByLink } from "./magicLinks";
import { servePrivacyPage } from "./privacy";
import { choosePassword, editProfile, showProfile } from "./profile";
import { endSession, refresh } from "./sessions";
import { signInByPassword } from "./signIn";
import { showSignUp } from "./signUp";
import { askToConfirmAgain, foundWorkspace, proveAddress } from "./workspaces";

export const accounts: Subject = {
  handlers: [
    showSignUp,
    foundWorkspace,
    proveAddress,
    askToConfirmAgain,
    signInByPassword,
    askForMagicLink,
    signInByLink,
    acceptInvitation,
    refresh,
    endSession,
    showProfile,
    editProfile,
    choosePassword,
    servePrivacyPage,
  ],
  jobs: [mailInvitation, mailConfirmation, mailMagicLinks, forgetExpired],
};
