import { readDoorLink } from "@shelftrail/domain/rules/badge";
import type { BarcodeType } from "expo-camera";
import CodeScanner from "../../components/camera/CodeScanner";
import { useTexts } from "../../hooks";

const QR: BarcodeType[] = ["qr"];

interface Props {
  onScan(badge: { id: string; token: string }): void;
  onClose(): void;
}

export default function Scanner({ onScan, onClose }: Props) {
  const t = useTexts("badge");

  function read(code: string) {
    const badge = readDoorLink(code);
    if (badge) onScan(badge);
    return Boolean(badge);
  }

  const words = {
    title: t("scan.action"),
    aim: t("scan.aim"),
    foreign: t("scan.notABadge"),
    denied: t("scan.denied"),
    broken: t("scan.noCamera"),
  };
  return <CodeScanner types={QR} words={words} onScan={read} onClose={onClose} />;
}
