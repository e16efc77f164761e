import type { StyleProp, ViewStyle } from "react-native";
import { useTexts } from "../hooks";
import { useChains } from "../hooks/useStores";
import { SelectField } from ".";

interface Props {
  value: string | undefined;
  onChange(chain: string | undefined): void;
  style?: StyleProp<ViewStyle>;
}

/** A filter by chain. A company without chains is not offered it. */
export default function ChainSelect(field: Props) {
  const t = useTexts("stores");
  const names = new Set(useChains().data?.items.map((chain) => chain.name));
  if (field.value) names.add(field.value);
  if (names.size === 0) return null;
  const options = [undefined, ...names].map((value) => ({ value, label: value ?? t("allChains") }));
  return <SelectField hideLabel label={t("chain")} options={options} {...field} />;
}
