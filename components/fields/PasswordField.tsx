import { useState } from "react";
import { useTexts } from "../../hooks";
import IconButton from "../basics/IconButton";
import { bindable, type FieldState } from "./Bound";
import { TextBox, type TextLook } from "./TextField";

function PasswordBox(props: TextLook & FieldState<string>) {
  const t = useTexts("common");
  const [shown, setShown] = useState(false);
  return (
    <TextBox
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      {...props}
      secureTextEntry={!shown}
      trailing={
        <IconButton
          icon={shown ? "eye-off-outline" : "eye-outline"}
          tone="neutral"
          label={t(shown ? "fields.hidePassword" : "fields.showPassword")}
          onPress={() => setShown(!shown)}
        />
      }
    />
  );
}

export default bindable<string, TextLook>(PasswordBox);
