import { useEffect, useEffectEvent, useState } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { useTexts } from "../../hooks";
import IconButton from "../basics/IconButton";
import { TextBox } from "./TextField";

const PAUSE_MS = 300;

interface Props {
  label: string;
  value: string | undefined;
  /** Called once typing pauses. */
  onChange(text: string): void;
  placeholder?: string;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
}

export default function SearchBox({ value = "", onChange, ...box }: Props) {
  const t = useTexts("common");
  const [text, setText] = useState(value);
  const [known, setKnown] = useState({ value, reported: value });
  if (value !== known.value) {
    setKnown({ value, reported: value });
    if (value.trim() !== known.reported.trim()) setText(value);
  }

  const report = useEffectEvent(() => {
    if (text === value) return;
    setKnown({ value, reported: text });
    onChange(text);
  });
  useEffect(() => {
    const timer = setTimeout(() => report(), text ? PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <TextBox
      hideLabel
      icon="magnify"
      placeholder={box.label}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={200}
      {...box}
      value={text}
      onChange={setText}
      trailing={
        text !== "" && (
          <IconButton icon="close" tone="neutral" label={t("clear")} onPress={() => setText("")} />
        )
      }
    />
  );
}
