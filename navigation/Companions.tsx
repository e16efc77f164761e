import PasswordPrompt from "../screens/Account/PasswordPrompt";
import ProfileRefresher from "../screens/Account/ProfileRefresher";
import PushLink from "../screens/Account/PushLink";
import BadgeKeeper from "../screens/Badge/BadgeKeeper";
import DocumentsAhead from "../screens/Documents/DocumentsAhead";
import FieldCompanion from "../screens/Field/FieldCompanion";

/** Mounted beside the screens for as long as someone is signed in, as to warm the cache. */
export function Companions({ inField }: { inField: boolean }) {
  return (
    <>
      <ProfileRefresher />
      <PushLink />
      <PasswordPrompt />
      {inField && <BadgeKeeper />}
      {inField && <DocumentsAhead />}
      {inField && <FieldCompanion />}
    </>
  );
}
