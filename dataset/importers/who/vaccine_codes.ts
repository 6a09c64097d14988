import { findVaccine } from '@/domain/catalogue/catalogue_lookup';
import type { Catalogue } from '@/domain/catalogue/catalogue_model';

/**
 * The generic vaccine of each `VACCINECODE`. Of two alternative products that are otherwise equal,
 * the later entry is shown.
 */
const VACCINE_IDS: Record<string, string> = {
  ANTHRAX: 'generic_anthrax',
  AP: 'generic_pertussis',
  BCG: 'generic_bcg',
  CCHF: 'generic_crimean_congo_hemorrhagic_fever',
  CHIKUNGUNYA: 'generic_chikungunya',
  CHOLERA: 'generic_cholera',
  COVID19: 'generic_covid_19',
  DENGUE: 'generic_dengue',
  DIP: 'generic_diphtheria',
  D_S: 'generic_diphtheria',
  TT: 'generic_tt',
  DT: 'generic_dt',
  TD_S: 'generic_td',
  DTHEPB: 'generic_dt_hepb',
  DTIPV: 'generic_dt_ipv',
  TDIPV_S: 'generic_td_ipv',
  DTWP: 'generic_dtwp',
  DTWPHEPB: 'generic_dtwp_hepb',
  DTWPHEPBIPV: 'generic_dtwp_hepb_ipv',
  DTWPHIBHEPB: 'generic_dtwp_hib_hepb',
  DTWPHIBHEPBIPV: 'generic_dtwp_hib_hepb_ipv',
  DTAP: 'generic_dtap',
  DTAPHEPBIPV: 'generic_dtap_hepb_ipv',
  DTAPHIB: 'generic_dtap_hib',
  DTAPHIBHEPB: 'generic_dtap_hib_hepb',
  DTAPHIBHEPBIPV: 'generic_dtap_hib_hepb_ipv',
  DTAPHIBIPV: 'generic_dtap_hib_ipv',
  DTAPIPV: 'generic_dtap_ipv',
  TDAP_S: 'generic_tdap',
  TDAP_S_IPV: 'generic_tdap_ipv',
  EBOLA: 'generic_ebola',
  HEPA_ADULT: 'generic_hepa',
  HEPA_HEPB: 'generic_hepa_hepb',
  HEPA_INACTD: 'generic_hepa',
  HEPA_LIVEATD: 'generic_hepa_live',
  HEPA_PEDIATRIC: 'generic_hepa',
  HEPB_ADULT: 'generic_hepb',
  HEPB_PEDIATRIC: 'generic_hepb',
  HFRS: 'generic_hantavirus',
  HIB: 'generic_hib',
  HIB_MEN_C_CONJ: 'generic_hib_menc',
  HPV2: 'generic_hpv2',
  HPV4: 'generic_hpv4',
  HPV9: 'generic_hpv9',
  INFLUENZA_ADULT: 'generic_influenza',
  INFLUENZA_PEDIATRIC: 'generic_influenza',
  OPV: 'generic_opv',
  IPV_FRAC: 'generic_ipv_fractional',
  IPV: 'generic_ipv',
  JE_INACTD: 'generic_japanese_encephalitis_inactivated',
  JE_LIVEATD: 'generic_japanese_encephalitis_live',
  LEPTOSPIROSIS: 'generic_leptospirosis',
  MALARIA: 'generic_malaria',
  MEASLES: 'generic_measles',
  MEN_A_PS: 'generic_mena_polysaccharide',
  MEN_A_CONJ: 'generic_mena',
  MEN_AC_PS: 'generic_menac_polysaccharide',
  MEN_AC_CONJ: 'generic_menac',
  MEN_ACW_PS: 'generic_menacw_polysaccharide',
  MEN_ACYW_135PS: 'generic_menacwy_polysaccharide',
  MEN_ACYW_135CONJ: 'generic_menacwy',
  MEN_ACYWX_CONJ: 'generic_menacwyx',
  MEN_B: 'generic_menb',
  MEN_BC: 'generic_menbc',
  MEN_C_CONJ: 'generic_menc',
  MM: 'generic_mm',
  MMR: 'generic_mmr',
  MMRV: 'generic_mmrv',
  MPOX: 'generic_mpox',
  MR: 'generic_mr',
  MUMPS: 'generic_mumps',
  PPV23: 'generic_ppsv23',
  PCV: 'generic_pcv',
  PCV10: 'generic_pcv10',
  PCV13: 'generic_pcv13',
  PCV_15_VALENT: 'generic_pcv15',
  PCV20: 'generic_pcv20',
  PCV_21_VALENT: 'generic_pcv21',
  RABIES: 'generic_rabies',
  ROTAVIRUS: 'generic_rotavirus',
  ROTAVIRUS_1: 'generic_rotavirus_1',
  ROTAVIRUS_5: 'generic_rotavirus_5',
  RSV: 'generic_rsv',
  RSV_MONO: 'generic_rsv_antibody',
  RUBELLA: 'generic_rubella',
  TBE_ADULT: 'generic_tick_borne_encephalitis',
  TBE_PEDIATRIC: 'generic_tick_borne_encephalitis',
  TULAREMIA: 'generic_tularemia',
  TYPHOIDHEPA: 'generic_hepa_typhoid',
  TYPHOID_PS: 'generic_typhoid_polysaccharide',
  TYPHOID_CONJ: 'generic_typhoid_conjugate',
  VARICELLA: 'generic_varicella',
  YF: 'generic_yellow_fever',
  ZOSTER: 'generic_zoster',
};

const VACCINE_ID_ORDER = Object.values(VACCINE_IDS);

export interface ProgrammeVaccine {
  id: string;
  diseaseIds: readonly string[];
}

export function resolveVaccineCode(catalogue: Catalogue, vaccineCode: string): ProgrammeVaccine {
  const vaccine = findVaccine(catalogue, VACCINE_IDS[vaccineCode] ?? '');
  if (!vaccine) throw new Error(`vaccine code "${vaccineCode}" has no generic vaccine`);
  return { id: vaccine.id, diseaseIds: vaccine.diseaseIds };
}

/** Sorts the preferred alternative first: the one against more diseases, then the newer one. */
export function compareVaccines(first: ProgrammeVaccine, second: ProgrammeVaccine): number {
  return (
    second.diseaseIds.length - first.diseaseIds.length ||
    VACCINE_ID_ORDER.indexOf(second.id) - VACCINE_ID_ORDER.indexOf(first.id)
  );
}
