import { useState } from "react";
import { Button, Row } from "..";
import { sharedStyles } from "../../constants/styles";
import { useConfirm, useTexts } from "../../hooks";
import Signature from "./Signature";
import SignatureDialog from "./SignatureDialog";

interface Props {
  label: string;
  path: string | null;
  onChange(path: string | null): unknown;
}

export default function SignatureControl({ label, path, onChange }: Props) {
  const t = useTexts("field");
  const confirm = useConfirm();
  const [signing, setSigning] = useState(false);

  async function remove() {
    const question = { title: t("step.removeSignature"), confirmLabel: t("common:remove") };
    if (await confirm({ ...question, danger: true })) onChange(null);
  }

  function sign(drawn: string) {
    setSigning(false);
    onChange(drawn);
  }

  return (
    <>
      {path ? <Signature path={path} label={t("step.signature")} /> : null}
      <Row>
        <Button
          compact
          variant="outlined"
          icon="draw-pen"
          label={t(path ? "step.signAgain" : "step.sign")}
          onPress={() => setSigning(true)}
          style={sharedStyles.fill}
        />
        {path ? (
          <Button compact danger variant="text" label={t("common:remove")} onPress={remove} />
        ) : null}
      </Row>
      {signing && <SignatureDialog title={label} onSign={sign} onClose={() => setSigning(false)} />}
    </>
  );
}
