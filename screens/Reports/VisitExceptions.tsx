import { closeException, type Exception } from "@shelftrail/domain/api/exceptions";
import type { VisitDetail } from "@shelftrail/domain/api/history";
import { updateStore } from "@shelftrail/domain/api/stores";
import { metresBetween, type Point } from "@shelftrail/domain/rules/geo";
import { StyleSheet } from "react-native";
import { Button, Card, Row } from "../../components";
import { EXCEPTION_TONES } from "../../constants/statusTones";
import { useApiMutation, useConfirm, useFormat, useTexts } from "../../hooks";
import { useCloseDialog } from "../Exceptions/CloseDialog";
import ExceptionStory from "../Exceptions/ExceptionStory";
import PhotoMatches from "./PhotoMatches";
import SecondRecord from "./SecondRecord";

const isAboutPin = ({ kind }: Exception) => kind === "outside_radius" || kind === "pin_unconfirmed";

export default function VisitExceptions({
  visit,
  checkIn,
}: {
  visit: VisitDetail;
  checkIn: Point | undefined;
}) {
  const t = useTexts("reports");
  const format = useFormat();
  const confirm = useConfirm();
  const closing = useCloseDialog();
  const move = useApiMutation(updateStore, { success: t("exceptions.pinMoved") });
  const close = useApiMutation(closeException);
  const { store } = visit;
  const trusted =
    !visit.flags.some((flag) => flag === "mock_location" || flag === "weak_position") && checkIn;
  const accepted = visit.decisions.some(({ kind }) => kind === "accept_work");

  async function movePin({ id }: Exception, to: Point) {
    const distance = format.metres(metresBetween(store, to));
    const agreed = await confirm({
      title: t("exceptions.movePinTitle"),
      message: t("exceptions.movePinMessage", { store: store.name, distance }),
      confirmLabel: t("exceptions.movePinConfirm"),
    });
    if (!agreed) return;
    move.mutate(
      { params: { id: store.id }, body: { ...to, pinConfirmed: true } },
      {
        onSuccess: () => close.mutate({ params: { id }, body: { note: t("exceptions.pinMoved") } }),
      },
    );
  }

  return (
    <>
      {visit.exceptions.map((exception) => (
        <Card
          key={exception.id}
          tone={exception.closedAt ? undefined : EXCEPTION_TONES[exception.kind]}
        >
          <ExceptionStory exception={exception} />
          {exception.kind === "photo_reused" && <PhotoMatches visit={visit} />}
          {exception.secondRecord && !(accepted && exception.closedAt) && (
            <SecondRecord visit={visit} />
          )}
          {!exception.closedAt && (
            <Row wrap>
              <Button
                compact
                variant={exception.secondRecord ? "outlined" : "filled"}
                icon="check-circle-outline"
                label={t("exceptions.close")}
                onPress={() => closing.ask(exception)}
                style={styles.button}
              />
              {trusted && isAboutPin(exception) && (
                <Button
                  compact
                  variant="outlined"
                  icon="map-marker-right-outline"
                  label={t("exceptions.movePin")}
                  busy={move.isPending || close.isPending}
                  onPress={() => movePin(exception, trusted)}
                  style={styles.button}
                />
              )}
            </Row>
          )}
        </Card>
      ))}
      {closing.dialog}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
