import type { ReactElement, RefCallback } from "react";
import { Controller, type Control, type FieldPath, type FieldValues } from "react-hook-form";

export interface FieldState<Value> {
  value: Value | null | undefined;
  onChange(value: Value): void;
  onBlur?(): void;
  error?: string;
  /** Lets the form put the cursor in its first wrong field. */
  attach?: RefCallback<unknown>;
}

/** A field is given either a value and `onChange`, or a form's `control` and a `name`. */
export type Binding<Value, Form extends FieldValues, Sent> =
  | (FieldState<Value> & { control?: undefined })
  | { control: Control<Form, unknown, Sent>; name: FieldPath<Form>; error?: string };

interface Props<Value, Form extends FieldValues, Sent> {
  binding: Binding<Value, Form, Sent>;
  children(field: FieldState<Value>): ReactElement;
}

export default function Bound<Value, Form extends FieldValues, Sent>({
  binding,
  children,
}: Props<Value, Form, Sent>) {
  if (!binding.control) return children(binding);
  return (
    <Controller
      control={binding.control}
      name={binding.name}
      render={({ field: { value, onChange, onBlur, ref }, fieldState }) =>
        children({
          value,
          onChange,
          onBlur,
          attach: ref,
          error: fieldState.error?.message ?? binding.error,
        })
      }
    />
  );
}

/** Makes an input take either kind of `Binding`. */
export function bindable<Value, Own extends object>(
  Input: (props: Own & FieldState<Value>) => ReactElement,
) {
  return function BoundInput<Form extends FieldValues, Sent>(
    props: Own & Binding<Value, Form, Sent>,
  ) {
    return (
      <Bound<Value, Form, Sent> binding={props}>{(field) => <Input {...props} {...field} />}</Bound>
    );
  };
}
