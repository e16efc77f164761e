import { linkNotValid } from "@shelftrail/domain/api/accounts";
import { AppText, errorMessage, Note } from "../../components";
import { isRefusal } from "../../services/api/errors";

interface Props {
  error: unknown;
  /** Where a new link is to be had. */
  remedy: string;
}

export default function LinkRefusal({ error, remedy }: Props) {
  if (!error) return null;
  return (
    <Note tone="error" message={errorMessage(error)}>
      {isRefusal(error, linkNotValid) && <AppText variant="small">{remedy}</AppText>}
    </Note>
  );
}
