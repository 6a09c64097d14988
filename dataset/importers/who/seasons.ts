import type { Season } from '@/domain/schedule/rule_model';

const NORTHERN_SEASON: Season = { start: '10-01', end: '03-31' };
const SOUTHERN_SEASON: Season = { start: '04-01', end: '09-30' };

const SOUTHERN_HEMISPHERE_CODES =
  'AO AR AU BO BR BW CK CL FJ KM LS MG MU MW MZ NA NC NR NU NZ PE PF PG PY SB SC SZ TK TL TO TV ' +
  'TZ UY VU WF WS ZA ZM ZW';
/** Model-labelled: tropical countries that vaccinate before their rainy season. */
const SOUTHERN_CALENDAR_CODES = 'BD BT CI CO CR CU HN IN KH LA MM NI PA PH SV TH';

const SOUTHERN_CODES = `${SOUTHERN_HEMISPHERE_CODES} ${SOUTHERN_CALENDAR_CODES}`.split(' ');

/** The months in which a country vaccinates against influenza and other winter viruses. */
export function getDefaultSeason(countryCode: string): Season {
  return SOUTHERN_CODES.includes(countryCode) ? SOUTHERN_SEASON : NORTHERN_SEASON;
}
