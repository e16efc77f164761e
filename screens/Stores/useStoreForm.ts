import {
  createStore,
  getStore,
  updateStore,
  type StoreRecord,
} from "@shelftrail/domain/api/stores";
import { formatPoint } from "@shelftrail/domain/rules/coordinates";
import { toast } from "../../components";
import { useServices, useTexts } from "../../hooks";
import { useRecordForm } from "../../hooks/useRecordForm";
import { bodyOf, fieldsOf, formOf, storeForm } from "./storeForm";

export function useStoreForm(store: StoreRecord | undefined, onDone: () => void) {
  const t = useTexts("stores");
  const { api } = useServices();
  return useRecordForm(storeForm, {
    record: store,
    create: createStore,
    update: updateStore,
    read: (id) => api.call(getStore, { params: { id } }),
    formOf,
    bodyOf,
    fieldsOf,
    alsoSend: ({ pinStays, pin }) => (pinStays ? { pinConfirmed: pin.pinConfirmed } : {}),
    together: [["lat", "lon", "pinConfirmed", "pinSource"]],
    labels: {
      name: t("name"),
      chain: t("chain"),
      code: t("code"),
      address: t("address"),
      lat: { label: t("place.coordinates"), show: formatPoint },
      lon: t("place.coordinates"),
      pinConfirmed: t("place.coordinates"),
      pinSource: t("place.coordinates"),
      radiusM: t("editor.radius"),
      hours: t("hours.title"),
      contact: t("door.contact"),
      phone: t("door.phone"),
      entryNotes: t("door.entryNotes"),
    },
    onSaved({ pinConfirmed }) {
      toast.success(t(pinConfirmed ? "editor.saved" : "editor.savedToConfirm"));
      onDone();
    },
  });
}
