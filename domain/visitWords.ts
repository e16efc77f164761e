import type { ExceptionKind, VisitStatus } from "./api/visits";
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
    after_deactivation: "After deactivation",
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
    after_deactivation: "Após a desativação",
    refused_change: "Alteração recusada",
  },
};
