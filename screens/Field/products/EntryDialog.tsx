import type { LastSeen, ObservedValue } from "@shelftrail/domain/api/observations";
import type { ListedProduct } from "@shelftrail/domain/api/products";
import { isPriceJump } from "@shelftrail/domain/rules/products";
import { createRef, useEffect, useState } from "react";
import type { TextInput } from "react-native";
import { Button, Dialog, errorMessage, Row, TextField } from "../../../components";
import { useConfirm, useFormat, useHasLargeText, useTexts } from "../../../hooks";
import { hasDetails, masked, offerOf, readTexts, textsOf, type Detail, type Entry } from "./entry";
import type { Audit } from "./ProductRow";
import { useNotation } from "./useNotation";

interface Props {
  product: ListedProduct;
  value: ObservedValue | undefined;
  last: LastSeen | undefined;
  audit: Audit;
  /** What has been typed for this product and is not saved yet. */
  typed: Entry["texts"] | undefined;
  isLast: boolean;
  onType(texts: Entry["texts"]): Promise<void>;
  /** Saves `seen`, if there is any, and goes on to the next product or else closes. */
  onLeave(seen: ObservedValue | undefined, goOn: boolean): Promise<void>;
}

/** Takes the details of one product after another. Its fields stay, and so does the keypad. */
export default function EntryDialog(props: Props) {
  const { product, value, last, audit, typed, isLast, onType, onLeave } = props;
  const { details, asksPresence, today } = audit;
  const t = useTexts("field");
  const format = useFormat();
  const confirm = useConfirm();
  const notation = useNotation();
  const fieldWidth = useHasLargeText() ? "100%" : "40%";
  const [inputs] = useState(() => details.map(() => createRef<TextInput>()));
  const [failure, setFailure] = useState<string>();
  const [wrongDay, setWrongDay] = useState<string>();
  const [asked, setAsked] = useState(0);

  const texts = { ...textsOf(value, notation), ...typed };
  const given = readTexts(texts, notation);
  const blanks = details.filter((which) => !texts[which]);
  const offer = offerOf(last, blanks, today) ?? offerOf(last, details, today);

  useEffect(() => inputs[0].current?.focus(), [inputs, product.id, asked]);

  const report = async (saving: Promise<void>) =>
    setFailure(await saving.then(() => undefined, errorMessage));

  async function isPriceMeant(now: ObservedValue["priceCents"]) {
    const before = last?.lastPriceCents;
    if (!before || !now || now === value?.priceCents || !isPriceJump(before, now)) return true;
    const meant = await confirm({
      title: t("products.jump.title", { price: notation.money.format(now) }),
      message: t("products.jump.message", { price: notation.money.format(before) }),
      confirmLabel: t("products.jump.keep"),
      cancelLabel: t("products.jump.correct"),
    });
    setAsked(asked + 1);
    return meant;
  }

  async function finish(goOn: boolean, confirmed?: ObservedValue) {
    const seen = { ...given, ...confirmed };
    const isUntouched = !(typed || confirmed) || (!value && !hasDetails(seen) && !texts.expiry);
    if (isUntouched) return report(onLeave(undefined, goOn));
    if (texts.expiry && !seen.expiresOn) return setWrongDay(texts.expiry);
    if (!(await isPriceMeant(seen.priceCents))) return report(onType({ ...typed, price: "" }));
    // Stock in the back does not put a missing product on the shelf.
    const present = value?.present !== false || hasDetails({ ...seen, stock: null });
    return report(onLeave({ ...seen, present }, goOn));
  }

  function renderField(which: Detail, index: number) {
    const isDay = which === "expiry";
    const following = inputs.at(index + 1);
    return (
      <TextField
        key={which}
        inputRef={inputs[index]}
        autoFocus={index === 0}
        label={t(`products.detail.${which}`)}
        placeholder={isDay ? t("products.dayOrder") : undefined}
        hint={isDay && given.expiresOn ? format.day(given.expiresOn, "dated") : undefined}
        error={isDay && texts.expiry === wrongDay ? t("products.noSuchDay") : undefined}
        inputMode="numeric"
        enterKeyHint="next"
        blurOnSubmit={false}
        selectTextOnFocus={hasDetails(value)}
        value={texts[which]}
        onChange={(text) => report(onType({ ...typed, [which]: masked(which, text, notation) }))}
        onSubmitEditing={() => (following ? following.current?.focus() : finish(true))}
        style={{ flexBasis: fieldWidth, flexGrow: 1 }}
      />
    );
  }

  return (
    <Dialog
      title={product.name}
      failure={failure}
      onClose={() => finish(false)}
      action={{ label: t(isLast ? "common:save" : "common:next"), onPress: () => finish(true) }}
      secondAction={{
        label: t(asksPresence ? "products.missing" : "products.notFound"),
        danger: true,
        onPress: () => report(onLeave({ present: false, stock: given.stock }, true)),
      }}
    >
      <Row wrap top>
        {details.map(renderField)}
      </Row>
      {offer && (
        <Button
          compact
          variant="outlined"
          icon="history"
          label={t("products.same", { values: notation.spell(offer) })}
          onPress={() => finish(true, offer)}
        />
      )}
    </Dialog>
  );
}
