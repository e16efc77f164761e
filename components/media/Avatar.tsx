import { View } from "react-native";
import { sharedStyles } from "../../constants/styles";
import { tones } from "../../constants/theme";
import AppText from "../basics/AppText";
import MediaImage from "./MediaImage";

interface Props {
  name: string;
  url?: string | null;
  size?: number;
}

function initialsOf(name: string) {
  const letters = name
    .trim()
    .split(/\s+/)
    .map(([first = ""]) => first.toUpperCase());
  return letters.length > 1 ? letters[0] + letters[letters.length - 1] : letters[0];
}

export default function Avatar({ name, url, size = 40 }: Props) {
  const disc = {
    backgroundColor: tones.info.tint,
    borderRadius: size / 2,
    height: size,
    width: size,
  };
  const initials = (
    <AppText
      bold
      tone="info"
      allowFontScaling={false}
      style={{ fontSize: size * 0.38, lineHeight: size * 0.5 }}
    >
      {initialsOf(name)}
    </AppText>
  );
  return (
    <View aria-hidden style={[sharedStyles.centred, disc]}>
      {url ? <MediaImage url={url} label="" thumb fallback={initials} style={disc} /> : initials}
    </View>
  );
}
