import { useNavigation } from "@react-navigation/native";
import type { ResponseOf } from "@shelftrail/domain/api/endpoint";
import { closeMonth, getLooseEnds, type SilentPhone } from "@shelftrail/domain/api/months";
import { daysOfMonth } from "@shelftrail/domain/rules/months";
import { callLink } from "@shelftrail/domain/rules/phone";
import { Linking } from "react-native";
import {
  Awaited,
  Dialog,
  errorMessage,
  IconButton,
  ListGroup,
  ListRow,
  Note,
} from "../../components";
import { useApiMutation, useApiQuery, useFormat, useTexts } from "../../hooks";
import { listed, useFigures } from "./useFigures";

interface Props {
  month: string;
  onClose(): void;
}

function PhoneRow({ promoterName, phone, lastContactAt, ...held }: SilentPhone) {
  const t = useTexts("statements");
  const format = useFormat();
  const causes = (["unheardStops", "openVisits", "missingPhotos"] as const).map(
    (cause) => held[cause] > 0 && t(`close.${cause}`, { count: held[cause] }),
  );
  return (
    <ListRow
      title={promoterName}
      subtitle={lastContactAt && t("close.lastContact", { when: format.dateTime(lastContactAt) })}
      detail={listed(...causes)}
      trailing={
        phone && (
          <IconButton
            icon="phone-outline"
            label={t("close.call", { name: promoterName })}
            onPress={() => Linking.openURL(callLink(phone))}
          />
        )
      }
    />
  );
}

function LooseEnds({
  unreviewed,
  refusedChanges,
  phones,
  month,
  onClose,
}: ResponseOf<typeof getLooseEnds> & Props) {
  const t = useTexts("statements");
  const navigation = useNavigation();
  const leaveFor = (open: () => void) => () => {
    onClose();
    open();
  };
  if (unreviewed + refusedChanges + phones.length === 0)
    return <Note tone="success" message={t("close.clear")} />;

  return (
    <>
      {unreviewed + refusedChanges > 0 && (
        <ListGroup title={t("close.undecided")}>
          {unreviewed > 0 && (
            <ListRow
              icon="eye-check-outline"
              title={t("close.unreviewed", { count: unreviewed })}
              onPress={leaveFor(() =>
                navigation.navigate("ReviewScreen", { ...daysOfMonth(month), team: "all" }),
              )}
            />
          )}
          {refusedChanges > 0 && (
            <ListRow
              icon="alert-outline"
              title={t("close.refused", { count: refusedChanges })}
              onPress={leaveFor(() =>
                navigation.navigate("ExceptionsScreen", { kind: "refused_change", team: "all" }),
              )}
            />
          )}
        </ListGroup>
      )}
      {phones.length > 0 && (
        <ListGroup title={t("close.phones")}>
          {phones.map((phone) => (
            <PhoneRow key={phone.promoterId} {...phone} />
          ))}
        </ListGroup>
      )}
    </>
  );
}

export default function CloseDialog({ month, onClose }: Props) {
  const t = useTexts("statements");
  const name = useFigures(undefined).month(month);
  const query = useApiQuery(getLooseEnds, { params: { month } }, { staleTime: 0 });
  const close = useApiMutation(closeMonth, {
    success: t("close.done", { month: name }),
    onSuccess: onClose,
  });
  // An answer from an earlier opening would be no ground for closing.
  const looseEnds = query.isFetchedAfterMount && query.isSuccess ? query.data : undefined;

  return (
    <Dialog
      title={t("close.title", { month: name })}
      message={t("close.message")}
      onClose={onClose}
      failure={close.error ? errorMessage(close.error) : undefined}
      action={{
        label: t("close.confirm"),
        disabled: !looseEnds,
        busy: close.isPending,
        onPress: () => close.mutate({ params: { month } }, { onError() {} }),
      }}
    >
      {looseEnds ? (
        <LooseEnds {...looseEnds} month={month} onClose={onClose} />
      ) : (
        <Awaited query={{ ...query, data: undefined }} />
      )}
    </Dialog>
  );
}
