import type { ExceptionKind, TaskOutcome, VisitStatus } from "./api/visits";
import type { Translated } from "./language";

// Screens and exports call these things by the same names.

export const STATUS_NAMES: Translated<Record<VisitStatus, string>> = {
  en: {
    pending: "Pending",
    checked_in: "Checked in",
    done: "Done",
    skipped: "Skipped",
    missed: "Missed",
  },
  pt: {
    pending: "Pendente",
    checked_in: "Em loja",
    done: "Concluída",
    skipped: "Pulada",
    missed: "Perdida",
  },
};

export const OUTCOME_NAMES: Translated<Record<TaskOutcome, string>> = {
  en: {
    pending: "Pending",
    done: "Done",
    not_done: "Not done",
    missed: "Missed",
    voided: "Voided",
  },
  pt: {
    pending: "Pendente",
    done: "Concluída",
    not_done: "Não realizada",
    missed: "Perdida",
    voided: "Anulada",
  },
};

export const EXCEPTION_NAMES: Translated<Record<ExceptionKind, string>> = {
  en: {
    outside_radius: "Outside the radius",
    pin_unconfirmed: "Pin to confirm",
    skipped: "Skipped",
    no_position: "No position",
    mock_location: "Simulated position",
    clock_wrong: "Phone clock wrong",
    synced_late: "Sent late",
    off_plan: "Off plan",
    left_open: "Left open",
    after_deactivation: "After access ended",
    pin_moved: "Pin was moved",
    weak_position: "Vague position",
    left_far: "Checked out far away",
    short_visit: "Short visit",
    photo_old: "Photo from before the visit",
    photo_reused: "Photo used before",
    unplanned: "Unplanned",
    refused_change: "Change refused",
  },
  pt: {
    outside_radius: "Fora do raio",
    pin_unconfirmed: "Pino a confirmar",
    skipped: "Parada pulada",
    no_position: "Sem localização",
    mock_location: "Localização simulada",
    clock_wrong: "Relógio errado",
    synced_late: "Enviada com atraso",
    off_plan: "Fora do roteiro",
    left_open: "Sem check-out",
    after_deactivation: "Após o fim do acesso",
    pin_moved: "Pino movido",
    weak_position: "Localização imprecisa",
    left_far: "Check-out longe da loja",
    short_visit: "Visita curta",
    photo_old: "Foto anterior à visita",
    photo_reused: "Foto já usada",
    unplanned: "Não planejada",
    refused_change: "Alteração recusada",
  },
};
