import type { LastSeen, ObservedValue } from "@shelftrail/domain/api/observations";
import type { ListedProduct } from "@shelftrail/domain/api/products";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { AppText, Icon, Touchable } from "../../../components";
import { sharedStyles } from "../../../constants/styles";
import { colors, radii, sizes, spacing, tones } from "../../../constants/theme";
import { useTexts } from "../../../hooks";
import { hasDetails, offerOf, type Detail } from "./entry";

const MARKS = {
  there: { icon: "check", tone: "success" },
  gone: { icon: "close", tone: "error" },
} as const;

interface MarkProps {
  kind: keyof typeof MARKS;
  label: string;
  chosen: boolean;
  onPress(): unknown;
}

function Mark({ kind, chosen, ...control }: MarkProps) {
  const { icon, tone } = MARKS[kind];
  const { fill } = tones[tone];
  return (
    <Touchable
      {...control}
      role="checkbox"
      aria-checked={chosen}
      style={[
        sharedStyles.centred,
        styles.mark,
        chosen && { backgroundColor: fill, borderColor: fill },
      ]}
    >
      <Icon name={icon} color={chosen ? colors.onFill : colors.muted} />
    </Touchable>
  );
}

/** What all rows of a step share. It stays the same object, so that a tap redraws one row. */
export interface Audit {
  asksPresence: boolean;
  details: Detail[];
  today: string;
  spell(value: ObservedValue): string;
  onSee(productId: string, value: ObservedValue): unknown;
  onEdit(productId: string): void;
}

interface Props {
  product: ListedProduct;
  value: ObservedValue | undefined;
  last: LastSeen | undefined;
  audit: Audit;
}

function ProductRow({ product: { id, name, competitor }, value, last, audit }: Props) {
  const t = useTexts("field");
  const { asksPresence, details, today, spell, onSee, onEdit } = audit;
  const offer = offerOf(last, details, today);
  const isThere = value && (value.present ?? hasDetails(value));
  const gone = t(asksPresence ? "products.missing" : "products.notFound");

  function state() {
    if (!value) {
      const before = last?.value.present === false ? gone.toLowerCase() : "";
      const values = [before, offer && spell(offer)].filter(Boolean).join(" · ");
      return values && t("products.lastTime", { values });
    }
    if (!isThere) return [gone, spell(value)].filter(Boolean).join(" · ");
    return spell(value) || t(details.includes("price") ? "products.noPrice" : "products.there");
  }
  const line = [competitor && t("products.competitor"), state()].filter(Boolean).join(" · ");

  function markThere() {
    const confirms = offer && !(isThere && hasDetails(value));
    if (confirms || (asksPresence && !isThere)) onSee(id, { ...value, ...offer, present: true });
    if (!confirms && details.length > 0) onEdit(id);
  }

  const words = (
    <>
      <AppText variant="small" bold>
        {name}
      </AppText>
      {line ? (
        <AppText variant="caption" muted tone={value && (isThere ? "success" : "error")}>
          {line}
        </AppText>
      ) : null}
    </>
  );

  return (
    <View style={styles.row}>
      {details.length > 0 ? (
        <Touchable onPress={() => onEdit(id)} style={styles.words}>
          {words}
        </Touchable>
      ) : (
        <View style={styles.words}>{words}</View>
      )}
      <Mark
        kind="there"
        label={`${t("products.there")}: ${name}`}
        chosen={isThere === true}
        onPress={markThere}
      />
      <Mark
        kind="gone"
        label={`${gone}: ${name}`}
        chosen={isThere === false}
        onPress={() => isThere === false || onSee(id, { present: false })}
      />
    </View>
  );
}

export default memo(ProductRow);

const styles = StyleSheet.create({
  row: {
    alignItems: "center",
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.faintLine,
    flexDirection: "row",
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
  words: { flex: 1, justifyContent: "center" },
  mark: {
    borderColor: colors.outline,
    borderRadius: radii.control,
    borderWidth: 1,
    width: sizes.control,
  },
});
