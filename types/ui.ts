import type MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

/** Something that the user can do. The component that shows it decides how it looks. */
export interface Action {
  label: string;
  onPress(): unknown;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  danger?: boolean;
}

/** A list in which `condition && action` leaves one out. */
export type Actions = readonly (Action | false | null | undefined)[];

export interface Option<Value> {
  value: Value;
  label: string;
  hint?: string;
  icon?: IconName;
}
