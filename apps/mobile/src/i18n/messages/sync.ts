import { defineMessages } from "../define-messages";

export const sync = defineMessages({
  en: {
    offline: "Offline — changes will sync",
    notSaved: "Not saved: %{reason}",
    reasons: {
      invalid: "a value isn't valid",
      not_found: "it refers to something that no longer exists",
      forbidden: "you can't change this",
      open_task_limit: "too many open tasks",
      parent_cycle: "it can't be moved inside itself",
      assignee_not_teammate: "the assignee isn't in your team",
      blocked: "an earlier change wasn't saved",
    },
    openTasksAlready: "%{limit} open tasks already",
  },
  de: {
    offline: "Offline – Änderungen folgen später",
    notSaved: "Nicht gespeichert: %{reason}",
    reasons: {
      invalid: "ein Wert ist ungültig",
      not_found: "es verweist auf etwas, das es nicht mehr gibt",
      forbidden: "du darfst das nicht ändern",
      open_task_limit: "zu viele offene Aufgaben",
      parent_cycle: "es kann nicht in sich selbst liegen",
      assignee_not_teammate: "die Person ist nicht in deinem Team",
      blocked: "eine frühere Änderung wurde nicht gespeichert",
    },
    openTasksAlready: "schon %{limit} offene Aufgaben",
  },
  es: {
    offline: "Sin conexión: los cambios se sincronizarán",
    notSaved: "No se guardó: %{reason}",
    reasons: {
      invalid: "un valor no es válido",
      not_found: "hace referencia a algo que ya no existe",
      forbidden: "no puedes cambiar esto",
      open_task_limit: "demasiadas tareas abiertas",
      parent_cycle: "no se puede mover dentro de sí mismo",
      assignee_not_teammate: "la persona no está en tu equipo",
      blocked: "un cambio anterior no se guardó",
    },
    openTasksAlready: "ya hay %{limit} tareas abiertas",
  },
});
