import { Card, TextField } from "../../components";
import { useTexts } from "../../hooks";

interface Props {
  text: string;
  onText(text: string): void;
  autoFocus?: boolean;
}

export default function PasteCard({ text, onText, autoFocus }: Props) {
  const t = useTexts("imports");
  return (
    <Card title={t("paste.title")}>
      <TextField
        hideLabel
        multiline
        numberOfLines={8}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        label={t("paste.title")}
        placeholder={t("paste.example")}
        hint={t("paste.hint")}
        value={text}
        onChange={onText}
      />
    </Card>
  );
}
