"""The words of Todoist's recurring dates in English, German and Spanish, by canonical form."""

from datetime import time

from daybranch.formats.keywords import index_by_keyword

CANONICAL_WORDS = index_by_keyword(
    {
        "": "and, on, the, und, am, y, el, los, las",
        "every": "ev, each, jeden, jede, jedes, alle, cada, todos, todas",
        "every day": "daily, everyday, täglich, diariamente",
        "every week": "weekly, wöchentlich, semanalmente",
        "every month": "monthly, monatlich, mensualmente",
        "every 3 month": "quarterly",
        "every year": "yearly, annually, jährlich, anualmente",
        "of": "des, im, de, del",
        "day": "days, tag, tage, día, días",
        "week": "weeks, woche, wochen, semana, semanas",
        "month": "months, monat, monats, monate, mes, meses",
        "3 month": "quarter, quartal, trimestre",
        "year": "years, jahr, jahre, año, años",
        "workday": "weekday, werktag, arbeitstag, wochentag, laborable, laborables",
        "first": "1st, erste, ersten, primer, primero",
        "2": "second, zweite, zweiten, segundo",
        "3": "third, dritte, dritten, tercer",
        "4": "fourth, vierte, vierten, cuarto",
        "-1": "last, letzten, último",
        "mon": "montag, lunes",
        "tue": "tues, dienstag, martes",
        "wed": "mittwoch, miércoles",
        "thu": "thur, thurs, donnerstag, jueves",
        "fri": "freitag, viernes",
        "sat": "weekend, samstag, wochenende, sábado, sábados",
        "sun": "sonntag, domingo, domingos",
        "jan": "januar, enero",
        "feb": "februar, febrero",
        "mar": "märz, marzo",
        "apr": "abril",
        "may": "mai, mayo",
        "jun": "juni, junio",
        "jul": "juli, julio",
        "aug": "agosto",
        "sep": "septiembre",
        "oct": "oktober, octubre",
        "nov": "noviembre",
        "dec": "dezember, diciembre",
    }
)
TIMES_BY_DAY_PART = {
    "morning": time(9),
    "afternoon": time(12),
    "evening": time(19),
    "night": time(22),
}
