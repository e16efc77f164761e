import { useLinkTo } from "@react-navigation/native";
import { getProfile } from "@shelftrail/domain/api/profile";
import { useEffect, useEffectEvent } from "react";
import { useApiQuery } from "../../hooks";

/** Asks for a new password once a sign-in link has removed the last. */
export default function PasswordPrompt() {
  const linkTo = useLinkTo();
  const { data, isFetchedAfterMount } = useApiQuery(getProfile);
  const lacksOne = isFetchedAfterMount && data?.hasPassword === false;
  const ask = useEffectEvent(() => linkTo("/profile/password"));
  useEffect(() => {
    if (lacksOne) ask();
  }, [lacksOne]);
  return null;
}
