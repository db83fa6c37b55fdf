import { defineMessages } from "./define-messages";

export const device = defineMessages({
  en: {
    takePhoto: "Take a photo",
    photoName: "Photo %{time}",
    denied: {
      camera: "Allow Daybranch to use the camera to take a photo.",
      contacts: "Allow Daybranch to read your contacts to choose one.",
    },
    addressBook: { pick: "From your address book", failed: "Couldn't read that contact." },
    privacyPolicy: "Privacy policy",
    appBanner: { message: "Have the app?", open: "Open in the app" },
  },
  de: {
    takePhoto: "Foto aufnehmen",
    photoName: "Foto %{time}",
    denied: {
      camera: "Erlaube Daybranch den Zugriff auf die Kamera.",
      contacts: "Erlaube Daybranch den Zugriff auf deine Kontakte.",
    },
    addressBook: { pick: "Aus deinem Adressbuch", failed: "Der Kontakt ließ sich nicht lesen." },
    privacyPolicy: "Datenschutzerklärung",
    appBanner: { message: "App installiert?", open: "In der App öffnen" },
  },
  es: {
    takePhoto: "Hacer una foto",
    photoName: "Foto %{time}",
    denied: {
      camera: "Permite que Daybranch use la cámara para hacer una foto.",
      contacts: "Permite que Daybranch lea tus contactos para elegir uno.",
    },
    addressBook: { pick: "De tu agenda", failed: "No se pudo leer ese contacto." },
    privacyPolicy: "Política de privacidad",
    appBanner: { message: "¿Tienes la app?", open: "Abrir en la app" },
  },
});
