import type { FieldValues } from "react-hook-form";
import { useFormat } from "../../hooks";
import type { Binding } from "../fields/Bound";
import { ChipsField } from "../fields/ChoiceFields";
import type { FieldLook } from "../fields/FieldFrame";

const WEEK = [1, 2, 3, 4, 5, 6, 7];

/** Any days of the week, from 1 for Monday. */
export default function WeekdaysField<Form extends FieldValues, Sent>(
  props: FieldLook & Binding<number[], Form, Sent>,
) {
  const format = useFormat();
  const options = WEEK.map((value) => ({ value, label: format.weekday(value, "short") }));
  return <ChipsField<number, Form, Sent> {...props} options={options} />;
}
