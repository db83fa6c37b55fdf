import { defineMessages } from "@/i18n/messages/define-messages";

export const upcoming = defineMessages({
  en: {
    load: "%{booked} of %{capacity}",
    loadLabel: "Working hours booked",
    free: "%{duration} free",
    over: "%{duration} over",
    dayOff: "Day off",
    dayOffLoad: "Day off · %{booked} planned",
  },
  de: {
    load: "%{booked} von %{capacity}",
    loadLabel: "Belegte Arbeitszeit",
    free: "%{duration} frei",
    over: "%{duration} zu viel",
    dayOff: "Freier Tag",
    dayOffLoad: "Frei · %{booked} geplant",
  },
  es: {
    load: "%{booked} de %{capacity}",
    loadLabel: "Horario laboral ocupado",
    free: "%{duration} libres",
    over: "%{duration} de más",
    dayOff: "Día libre",
    dayOffLoad: "Día libre · %{booked} en agenda",
  },
});
