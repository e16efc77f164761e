import { useTexts } from "../../hooks";
import IconButton from "../basics/IconButton";

export default function TorchButton({
  on,
  onChange,
}: {
  on: boolean;
  onChange(on: boolean): void;
}) {
  const t = useTexts("field");
  return (
    <IconButton
      onFill
      icon={on ? "flashlight" : "flashlight-off"}
      label={t(on ? "camera.torchOff" : "camera.torchOn")}
      onPress={() => onChange(!on)}
    />
  );
}
