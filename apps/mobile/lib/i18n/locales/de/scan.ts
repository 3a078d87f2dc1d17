import type { Translation } from '../../translation';
import type english from '../en/scan';

export default {
  title: 'Karte scannen',
  privacyNote: 'Der Text wird auf dem Handy gelesen.',
  source: {
    heading: 'Von der Karte zum Kontakt',
    hint: 'Leg die Karte flach in gutes Licht. Vor dem Speichern prüfst du alle Angaben.',
    camera: 'Foto aufnehmen',
    library: 'Aus Fotos wählen',
    failed: {
      camera: 'Die Kamera ließ sich nicht öffnen. Versuch es noch einmal oder wähle ein Foto.',
      library: 'Dieses Foto ließ sich nicht öffnen. Versuch ein anderes.',
    },
  },
  denied: {
    title: 'Kein Zugriff auf die Kamera',
    message: 'Erlaube die Kamera in den Einstellungen, um eine Karte zu fotografieren, oder wähle eines deiner Fotos.',
  },
  crop: {
    title: 'Karte zuschneiden',
    photo: 'Dein Foto mit einem Rahmen für die Karte. Wähle „Ganzes Foto“, um ohne Ziehen alles zu lesen.',
    rotate: 'Drehen',
    rotationFailed: 'Das Foto ließ sich nicht drehen.',
    selectAll: 'Ganzes Foto',
    retake: { camera: 'Neues Foto', library: 'Anderes Foto' },
    read: 'Lesen',
    retry: 'Nochmal',
    reading: 'Liest …',
    noText: 'Kein Text gefunden. Pass den Rahmen an oder dreh das Foto.',
    failed: 'Die Karte ließ sich nicht lesen.',
    enterManually: 'Selbst ausfüllen',
  },
  form: {
    title: 'Angaben prüfen',
    linesHint: 'Auch auf der Karte. Tippe auf eine Zeile, um sie zu übernehmen.',
    showAllLines: 'Alle anzeigen',
    assignLine: '„{{line}}“ übernehmen als',
    lineUsed: '„{{line}}“ übernommen',
  },
} satisfies Translation<typeof english>;
