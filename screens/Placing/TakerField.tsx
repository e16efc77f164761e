import type { Taker } from "@shelftrail/domain/api/suggestions";
import { useState } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { Avatar, Dialog, Icon, ListGroup, ListRow, PickerField } from "../../components";
import PromoterField from "../../components/people/PromoterField";
import { useFormat, useTexts } from "../../hooks";
import type { Actions } from "../../types/ui";
import { offered } from "../../utils/actions";
import ButtonRow from "../Routes/ButtonRow";
import type { Placing } from "./usePlacing";

interface Props {
  placing: Placing;
  visitId: string;
  store: string;
  /** In a list, where the store's name stands beside it. */
  hideLabel?: boolean;
  /** What else can be done with the visit than to give it to someone. */
  otherwise?: Actions;
  style?: StyleProp<ViewStyle>;
}

/** Who makes one visit: the suggested promoter, until the supervisor picks another. */
export default function TakerField({
  placing,
  visitId,
  store,
  hideLabel,
  otherwise = [],
  style,
}: Props) {
  const t = useTexts("routes");
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const { heldBack, place, reason } = placing.outcomeOf(visitId);
  const extraOf = ({ extraKm }: Taker) => `+${format.km(Math.max(0, extraKm))}`;

  const closingAfter = (act: () => unknown) => () => {
    setOpen(false);
    act();
  };
  const pick = (promoterId: string) => closingAfter(() => placing.choose(visitId, promoterId))();

  return (
    <PickerField
      hideLabel={hideLabel}
      label={hideLabel ? `${t("place.who")}, ${store}` : t("place.who")}
      text={place?.promoterName}
      placeholder={heldBack ? t("place.heldBack") : reason ? t("place.nobody") : "…"}
      hint={
        place
          ? t(place.joins ? "place.joins" : "place.inserted", {
              time: place.startsAt,
              extra: extraOf(place),
            })
          : reason
      }
      onPress={() => setOpen(true)}
      style={style}
    >
      {open && (
        <Dialog title={t("place.who")} message={store} onClose={() => setOpen(false)}>
          {place && (
            <ListGroup>
              {[place, ...place.others].map((taker) => (
                <ListRow
                  key={taker.promoterId}
                  title={taker.promoterName}
                  detail={t("place.taker", { extra: extraOf(taker), time: taker.endsAt })}
                  leading={<Avatar name={taker.promoterName} size={36} />}
                  trailing={taker === place && <Icon name="check" tone="info" />}
                  onPress={() => pick(taker.promoterId)}
                />
              ))}
            </ListGroup>
          )}
          <PromoterField
            label={t(place ? "place.someoneElse" : "promoter")}
            value={undefined}
            onChange={pick}
          />
          <ButtonRow
            actions={offered(otherwise).map((action) => ({
              ...action,
              onPress: closingAfter(action.onPress),
            }))}
          />
        </Dialog>
      )}
    </PickerField>
  );
}
