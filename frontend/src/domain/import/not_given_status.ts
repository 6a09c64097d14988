import { compactText } from '@/domain/utils/normalize_text';

/** FHIR's codes and yes-or-no answers, then the app's languages. Model-labelled. */
const NOT_GIVEN_STATUS_LISTS = [
  'not-done|entered-in-error|false|no|n|0|✗|✘|❌|☐',
  'not given|not administered|not received|not yet|refused|declined|cancelled|canceled|skipped',
  'planned|scheduled|booked|pending|upcoming|due|due soon|overdue|missed|deferred|postponed|to do',
  'pendiente|programada|programado|prevista|previsto|no aplicada|no administrada|rechazada',
  'non|à faire|non fait|non administré|prévu|planifié|en attente|en retard|refusé|annulé',
  'nein|offen|geplant|ausstehend|fällig|überfällig|nicht geimpft|abgelehnt|abgesagt',
  'não|pendente|agendada|agendado|atrasada|em atraso|não aplicada|recusada|cancelada',
  'нет|не сделано|не сделана|запланировано|запланирована|просрочено|пропущено|отказ|медотвод',
  'ні|не зроблено|заплановано|прострочено|відмова|медвідвід',
  'لا|لم يعط|مجدول|متأخر|مرفوض',
  'नहीं|नहीं लगा|लंबित|बाकी',
  '否|未接种|待接种|已预约|逾期|拒绝',
];

const NOT_GIVEN_STATUSES = new Set(
  NOT_GIVEN_STATUS_LISTS.flatMap((list) => list.split('|')).map(compactText),
);

export function isNotGivenStatus(status: string): boolean {
  return NOT_GIVEN_STATUSES.has(compactText(status));
}
