import { useNavigation } from "@react-navigation/native";
import type { Exception } from "@shelftrail/domain/api/exceptions";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Button, CheckboxField, ExceptionPill, Row, Touchable } from "../../components";
import { colors, spacing } from "../../constants/theme";
import { useTexts } from "../../hooks";
import TwoLines from "../Reports/TwoLines";
import type { Ticks } from "../Reports/useTicks";
import { Closing } from "./ExceptionStory";
import { useExceptionWords } from "./useExceptionWords";

const LARGEST_TEXT_SIDE_BY_SIDE = 1.3;

interface Props {
  exception: Exception;
  onClose(exception: Exception): void;
  ticks?: Ticks;
}

/** Opens an exception's visit. One that has no visit opens in the closing dialog. */
export function useOpenException(onClose: Props["onClose"]) {
  const navigation = useNavigation();
  return (exception: Exception) =>
    exception.visitId
      ? navigation.navigate("VisitDetailScreen", { visitId: exception.visitId })
      : onClose(exception);
}

export function CloseControls({ exception, onClose, ticks }: Props) {
  const t = useTexts("reports");
  const { id, kind, storeName, promoterName } = exception;
  if (exception.closedAt) return null;
  return (
    <Row spread gap={0}>
      <Button
        variant="text"
        compact
        icon={ticks ? undefined : "check-circle-outline"}
        label={t("exceptions.closeShort")}
        spokenLabel={t("exceptions.close")}
        onPress={() => onClose(exception)}
      />
      {ticks && (
        <CheckboxField
          hideLabel
          label={`${t(`common:exceptionKind.${kind}`)}: ${storeName ?? promoterName}`}
          value={ticks.has(id)}
          onChange={(on) => ticks.set(id, on)}
        />
      )}
    </Row>
  );
}

export default function ExceptionRow({ exception, onClose, ticks }: Props) {
  const open = useOpenException(onClose);
  const { whose, what } = useExceptionWords(exception);
  const { kind, storeName, storeAddress, closedAt } = exception;
  const inCorner = useWindowDimensions().fontScale <= LARGEST_TEXT_SIDE_BY_SIDE;
  return (
    <View>
      <Touchable onPress={() => open(exception)} hoverColor={colors.hover} style={styles.story}>
        <Row style={inCorner && !closedAt && styles.besideButton}>
          <ExceptionPill kind={kind} />
        </Row>
        {storeName && <TwoLines bold first={storeName} second={storeAddress} />}
        <TwoLines first={what} second={whose} />
        <Closing exception={exception} />
      </Touchable>
      <View style={inCorner && styles.corner}>
        <CloseControls exception={exception} onClose={onClose} ticks={ticks} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  story: { gap: 8, outlineOffset: -2, paddingHorizontal: spacing.md, paddingVertical: 12 },
  besideButton: { maxWidth: "50%" },
  corner: { position: "absolute", right: 3, top: 0 },
});
