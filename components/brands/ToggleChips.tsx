import { Chip, FieldFrame, Row, type Option } from "..";
import { spacing } from "../../constants/theme";
import type { FieldLook } from "../fields/FieldFrame";

interface Props<Value> extends FieldLook {
  options: readonly Option<Value>[];
  value: readonly Value[];
  onChange(value: Value[]): void;
}

/** Any number of options that are too many or too long for a `ChipsField`. */
export default function ToggleChips<Value>({ options, value, onChange, ...look }: Props<Value>) {
  return (
    <FieldFrame {...look}>
      <Row wrap role="group" aria-label={look.label} gap={spacing.xs} lineGap={0}>
        {options.map((option, index) => {
          const others = value.filter((each) => each !== option.value);
          const selected = others.length < value.length;
          return (
            <Chip
              key={index}
              label={option.label}
              selected={selected}
              onPress={() => onChange(selected ? others : [...others, option.value])}
            />
          );
        })}
      </Row>
    </FieldFrame>
  );
}
