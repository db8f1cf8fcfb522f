import type { ENGLISH_TEMPLATES } from './builtInTemplates.en';

export const GERMAN_TEMPLATES: typeof ENGLISH_TEMPLATES = {
  agentEnquiry: {
    id: 'b0000000-0000-4000-8000-000000000201',
    name: 'Erstanfrage an Makler',
    subject: 'Anfrage',
    body: `Guten Tag {contact_name},

ich interessiere mich für Ihr Angebot „{property_title}“. Ist das Objekt noch verfügbar?

Dann senden Sie mir bitte das vollständige Exposé mit der genauen Anschrift und, falls vermietet, der aktuellen Nettokaltmiete. Ich prüfe es zügig und melde mich in jedem Fall zurück.

Mit freundlichen Grüßen
{my_name}`,
  },
  ownerEnquiry: {
    id: 'b0000000-0000-4000-8000-000000000202',
    name: 'Erstanfrage an Eigentümer',
    subject: 'Interesse an Ihrer Immobilie',
    body: `Guten Tag {contact_name},

ich möchte in Ihrer Gegend kaufen, und Ihre Immobilie ({address}) passt sehr gut zu meiner Suche.

Falls ein Verkauf für Sie jetzt oder später infrage kommt, freue ich mich über ein kurzes Gespräch, vertraulich und unverbindlich. Wann darf ich Sie anrufen?

Mit freundlichen Grüßen
{my_name}`,
  },
  documents: {
    id: 'b0000000-0000-4000-8000-000000000203',
    name: 'Unterlagen anfordern',
    subject: 'Unterlagen',
    body: `Guten Tag {contact_name},

für die Prüfung des Objekts „{property_title}“ bitte ich Sie um folgende Unterlagen, soweit zutreffend:

- aktueller Grundbuchauszug
- Grundrisse und Wohnflächenberechnung
- Energieausweis
- Mietverträge und Mieterliste
- Teilungserklärung
- Protokolle der letzten drei Eigentümerversammlungen
- Wirtschaftsplan, letzte Hausgeldabrechnung und Stand der Erhaltungsrücklage

Was Ihnen schon vorliegt, können Sie gern vorab senden.

Mit freundlichen Grüßen
{my_name}`,
  },
  viewing: {
    id: 'b0000000-0000-4000-8000-000000000204',
    name: 'Besichtigung anfragen',
    subject: 'Besichtigung',
    body: `Guten Tag {contact_name},

ich würde das Objekt „{property_title}“ gern besichtigen. Können Sie mir zwei oder drei Termine in den nächsten Tagen vorschlagen?

Wenn möglich, möchte ich auch Keller, Dachboden und Heizungsanlage sehen.

Mit freundlichen Grüßen
{my_name}`,
  },
  followUp: {
    id: 'b0000000-0000-4000-8000-000000000205',
    name: 'Nachfrage',
    subject: 'Nachfrage',
    body: `Guten Tag {contact_name},

ich bin weiterhin am Objekt „{property_title}“ interessiert. Gibt es einen neuen Stand? Über eine kurze Rückmeldung freue ich mich.

Freundliche Grüße
{my_name}`,
  },
  offer: {
    id: 'b0000000-0000-4000-8000-000000000206',
    name: 'Kaufangebot',
    subject: 'Kaufangebot',
    body: `Guten Tag {contact_name},

vielen Dank für die Informationen zum Objekt {address}. Ich biete dafür einen Kaufpreis von {offer_price}.

Das Angebot ist unverbindlich und steht unter dem Vorbehalt der Finanzierung, der abschließenden Prüfung der Unterlagen und der notariellen Beurkundung. Ich freue mich auf Ihre Antwort.

Mit freundlichen Grüßen
{my_name}`,
  },
  decline: {
    id: 'b0000000-0000-4000-8000-000000000207',
    name: 'Absage',
    subject: 'Meine Rückmeldung',
    body: `Guten Tag {contact_name},

vielen Dank für Ihre Zeit und die Informationen zum Objekt „{property_title}“. Nach sorgfältiger Prüfung habe ich mich gegen einen Kauf entschieden.

Sollten sich die Konditionen ändern oder sollten Sie ein vergleichbares Objekt anbieten, freue ich mich über Ihre Nachricht.

Mit freundlichen Grüßen
{my_name}`,
  },
};
