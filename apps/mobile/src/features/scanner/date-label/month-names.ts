/**
 * Month names and abbreviations from January to December, lower-case and without accents: English,
 * French, German, Spanish, Italian, Portuguese, Dutch, the Nordic languages, Indonesian and Malay.
 * Entries with a digit are frequent OCR errors.
 */
export const MONTH_NAMES: readonly (readonly string[])[] = [
  'jan january janv janvier januar ene enero gen gennaio janeiro januari',
  'feb february fev fevr fevrier februar febrero febbraio fevereiro februari fe8',
  'mar march mars marz mrz marzo marco mrt maart maret mac',
  'apr april avr avril abr abril aprile',
  'may mai mayo mag maggio maio mei maj',
  'jun june juin juni junio giu giugno junho',
  'jul july juil juillet juli julio lug luglio julho jui',
  'aug august aou aout ago agosto augustus agu agt ags ogos au6',
  'sep sept september septembre septiembre set settembre setembro 5ep',
  'oct october octobre okt oktober octubre ott ottobre out outubro 0ct 0kt',
  'nov november novembre noviembre novembro n0v',
  'dec december decembre dez dezember dic diciembre dicembre dezembro des dis 0ec',
].map((names) => names.split(' '));

/** Canada's bilingual month symbols from January to December, as in "2027 MR 15". */
export const CANADIAN_MONTH_SYMBOLS: readonly string[] =
  'ja fe mr al ma jn jl au se oc no de'.split(' ');
