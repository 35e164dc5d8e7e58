/**
 * The rows for 8b, K1 and the teacher MEY, and the day messages, from Monday to Friday. Any three
 * consecutive school days include 8b's French and Latin groups and a break supervision.
 *
 * Cells: Klasse(n), Stunde, Art, Vertreter, Fach, Raum, (Lehrer), (Fach), (Raum), Text
 */
export const FIXED_DAYS = [
  {
    messages: ['Die SMV trifft sich in der großen Pause in Raum 112.'],
    rows: [
      ['8b', '1 - 2', 'Vertretung', 'BRA', 'M', '204', 'MEY', 'M', '204', 'Übungen S. 84'],
      ['8b', '3 - 4', 'Raum-Vtr.', 'DUP', 'F', '112', 'DUP', 'F', '207', ''],
      ['8b', '3 - 4', 'Entfall', '---', '---', '---', 'ALT', 'L', '208', 'Vokabeln üben'],
      ['K1', '1 - 2', 'Entfall', '---', '---', '---', 'KOC', 'E1', '401', 'Kapitel 4 lesen'],
      ['K1', '1 - 2', 'Raum-Vtr.', 'LIN', 'bio2', 'B01', 'LIN', 'bio2', 'B12', ''],
      ['K1', '8 - 9', 'Klausur', 'MEY', 'M2', 'Aula', 'MEY', 'M2', '402', ''],
      ['', '4/5', 'Pausenaufsicht', 'MEY', '', 'Hof', 'KOC', '', 'Hof', ''],
    ],
  },
  {
    messages: ['Die Bibliothek schließt heute um 13:00 Uhr.'],
    rows: [
      ['8b', '3', 'Entfall', '---', '---', '---', 'MEY', 'M', '204', 'Aufgaben im Buch S. 91'],
      ['8b', '4', 'Vertretung', 'BRA', 'E', '204', 'KOC', 'E', '204', ''],
      ['8b', '5 - 6', 'Raum-Vtr.', 'LIN', 'Bio', 'B03', 'LIN', 'Bio', 'B12', ''],
      ['K1', '3 - 4', 'EVA', '+', 'g1', '403', 'HAR', 'g1', '403', 'Quellenarbeit'],
      ['K1', '5 - 6', 'Entfall', '---', '---', '---', 'MEY', 'M2', '402', ''],
      ['K2', '8 - 9', 'Entfall', '---', '---', '---', 'RIE', 'ph1', 'P2', ''],
    ],
  },
  {
    messages: ['Der Fahrradkeller bleibt wegen Malerarbeiten geschlossen.'],
    rows: [
      ['8b', '1 - 2', 'Klausur', 'SCH', 'D', 'Aula', 'SCH', 'D', '204', 'Wörterbuch mitbringen'],
      ['8b', '6', 'Verlegung', 'WOL', 'Geo', '112', '', '', '', 'statt Freitag, 2. Stunde'],
      ['K1', '3 - 4', 'Vertretung', 'MEY', 'M1', '402', 'NEU', 'M1', '402', ''],
      ['K1', '3 - 4', 'Raum-Vtr.', 'SCH', 'D1', '405', 'SCH', 'D1', '401', ''],
      ['K2', '1 - 2', 'Klausur', 'KOC', 'E2', '404', 'KOC', 'E2', '404', ''],
      ['', '2/3', 'Pausenaufsicht', 'MEY', '', 'Foyer', 'NEU', '', 'Foyer', ''],
    ],
  },
  {
    messages: ['Die Elektronik-AG trifft sich ab der 8. Stunde in P2.'],
    rows: [
      ['8b', '4', 'Raum-Vtr.', 'MEY', 'M', 'PC1', 'MEY', 'M', '204', 'Arbeit mit GeoGebra'],
      ['8b', '6', 'Entfall', '---', '---', '---', 'DUP', 'F', '207', ''],
      ['8b', '6', 'Raum-Vtr.', 'ALT', 'L', '207', 'ALT', 'L', '208', ''],
      ['K1', '1 - 2', 'Entfall', '---', '---', '---', 'VOG', 'mu1', 'M1', ''],
      ['K1', '1 - 2', 'Vertretung', 'ZIM', 'bk1', 'Z2', 'ÖZT', 'bk1', 'Z2', ''],
      ['K2', '5 - 6', 'EVA', '+', 'geo1', '404', 'WOL', 'geo1', '404', 'Referate vorbereiten'],
    ],
  },
  {
    messages: ['Die 7a verkauft in der großen Pause Kuchen im Foyer.'],
    rows: [
      ['8b', '2', 'Entfall', '---', '---', '---', 'WOL', 'Geo', '112', 'am Mittwoch, 6. Stunde'],
      ['8b', '3 - 4', 'Vertretung', 'BRA', 'F', '207', 'DUP', 'F', '207', ''],
      ['8b', '3 - 4', 'Klausur', 'ALT', 'L', '208', 'ALT', 'L', '208', 'Lektion 12 bis 14'],
      ['K1', '5 - 6', 'Vertretung', 'MEY', 'ph1', 'P1', 'RIE', 'ph1', 'P1', ''],
      ['K1', '5 - 6', 'Entfall', '---', '---', '---', 'NEU', 'ch2', 'C2', ''],
      ['', '2/3', 'Pausenaufsicht', 'MEY', '', 'Hof', 'RIE', '', 'Hof', ''],
    ],
  },
];
