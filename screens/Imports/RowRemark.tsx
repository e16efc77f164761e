import type { PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import { AppText, Column, Row } from "../../components";
import { useTexts } from "../../hooks";

interface Props extends PropsWithChildren {
  row: number;
  message?: string;
}

export default function RowRemark({ row, message, children }: Props) {
  const t = useTexts("imports");
  return (
    <Row top>
      <AppText variant="small" bold muted style={styles.number}>
        {t("rowNumber", { row })}
      </AppText>
      <Column fill gap={2}>
        {message ? (
          <AppText variant="small" selectable>
            {message}
          </AppText>
        ) : null}
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ number: { minWidth: 64 } });
