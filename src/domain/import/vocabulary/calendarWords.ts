/** January first. Any beginning of three letters or more that fits one month also counts. */
export const MONTH_NAMES = [
  'January enero Januar Jänner janvier janeiro gennaio januari styczeń stycznia',
  'February febrero Februar février fevereiro febbraio februari luty lutego',
  'March marzo März Maerz Mrz mars março maart mrt marzec marca marts',
  'April abril avril aprile kwiecień kwietnia',
  'May mayo Mai maio maggio mei maj maja',
  'June junio Juni juin junho giugno czerwiec czerwca',
  'July julio Juli juillet julho luglio lipiec lipca',
  'August agosto août augustus sierpień sierpnia augusti',
  'September septiembre setiembre septembre setembro settembre wrzesień września',
  'October octubre Oktober octobre outubro ottobre październik października',
  'November noviembre novembre novembro listopad listopada',
  'December diciembre Dezember décembre dezembro dicembre grudzień grudnia desember',
];

/** Any beginning of a name also counts. */
export const WEEKDAY_NAMES = [
  'Monday Tuesday Wednesday Weds Thursday Friday Saturday Sunday',
  'lunes martes miércoles jueves viernes sábado domingo',
  'Montag Dienstag Mittwoch Donnerstag Freitag Samstag Sonntag',
  'lundi mardi mercredi jeudi vendredi samedi dimanche',
  'segunda terça quarta quinta sexta feira',
  'lunedì martedì mercoledì giovedì venerdì sabato domenica',
  'maandag dinsdag woensdag donderdag vrijdag zaterdag zondag',
  'poniedziałek wtorek środa czwartek piątek sobota niedziela pn pt nd',
];
