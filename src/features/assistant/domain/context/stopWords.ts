import { splitSearchTerms } from '@giebel/core';

const ENGLISH = `a about add after again agent agents all am an and answer answered any anything
  appointment appointments are as ask asked asking at be been before best biggest brief but by call
  can change cheapest closed contact contacted cost costs could create current day days deal deals
  did discuss discussed do does doing done draft due each email expensive flat follow followup for
  from get give going good gross had happened has have he her highest him his history house how i if
  in is it its largest last latest lead leads list look looking looks lowest mail make many mark me
  mention mentioned mentions message messages month more most move mr mrs ms much my need negotiating
  negotiation net new newest news next no not note notes now of offer on one ones open or our out
  overdue owner owners per personal pipeline please price properties property received recent recently
  regarding rejected replied replies reply s said say send sent set she short shorter should show
  so stalled stand status step still stuck summarize summary task tasks tell that the their them
  there these they things this to today tomorrow up ups viewing viewings was we week were what
  when where which who why will with without won would write wrote yesterday yield you your
  monday tuesday wednesday thursday friday saturday sunday`;

const GERMAN = `abgesagt aktuell alle alles als am an antwort antworte antworten auch auf aufgabe
  aufgaben aus bei beim besichtigung besichtigungen besprochen beste besten bin bis bitte da das dazu
  dem den der des die diese diesem dieser dort du eigentümer eigentümerin ein eine einem einen einer
  entwirf entwurf er erstelle erwähnt es etwas fällig frau für gab geantwortet gekauft gerade gesagt
  geschrieben gestern gewonnen gibt größte günstigste habe haben hat hatte herr herrn heute hoch
  höchste ich ihm ihr ihre im in ist jetzt kam kamen kann keine keinen kontaktiert kostet kürzer lege
  letzte letzten makler maklerin mein meine meinem meinen meiner mich mir mit morgen muss nach
  nachricht nachrichten nächste nächsten neu neue neuen neues nicht noch notiere notiz objekt
  objekte objekten oder offen ohne persönlicher preis rendite sagte schreib schreibe schrieb schritt
  sein setze sich sie sieht sind soll stehen steht stocken tag tage tagen termin termine teuerste tun
  über überfällig um und verhandlung verschiebe viel viele vom von wann war waren warum was wegen
  welche welchem welchen welcher welches wer wie wiedervorlage wiedervorlagen wir wird wo woche wurde
  zeige zu zuletzt zum zur wohnung haus montag dienstag mittwoch donnerstag freitag samstag sonntag`;

/** Words that say what is asked, but not which property is meant. */
export const STOP_WORDS = new Set(splitSearchTerms(`${ENGLISH} ${GERMAN}`));
