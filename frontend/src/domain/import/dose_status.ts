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

/** A dose that a registry calls invalid was still given. Model-labelled. */
const GIVEN_STATUS_LISTS = [
  'completed|true|yes|y|1|x|+|✓|✔|✅|☑|ok',
  'given|administered|received|done|complete|vaccinated|immunized|immunised|recorded|confirmed',
  'verified|historical|valid|invalid|not valid|up to date|current|active|expired',
  'sí|aplicada|aplicado|administrada|administrado|completa|completada|completado|puesta|vacunado',
  'oui|fait|faite|administré|effectué|réalisé|vacciné|à jour',
  'ja|erledigt|geimpft|verabreicht|durchgeführt|abgeschlossen|erfolgt',
  'sim|tomada|realizada|realizado|concluída|concluído|feita|feito|em dia',
  'да|сделано|сделана|выполнено|выполнена|проведена|привит|привита',
  'так|зроблено|виконано|проведено',
  'نعم|تم|مكتمل|أعطي',
  'हाँ|हां|लगा|लग गया|पूर्ण',
  '是|已接种|已完成|完成',
];

function getStatusKey(status: string): string {
  return compactText(status) || status;
}

function createStatusSet(lists: readonly string[]): Set<string> {
  return new Set(lists.flatMap((list) => list.split('|')).map(getStatusKey));
}

const NOT_GIVEN_STATUSES = createStatusSet(NOT_GIVEN_STATUS_LISTS);
const GIVEN_STATUSES = createStatusSet(GIVEN_STATUS_LISTS);

export function isNotGivenStatus(status: string): boolean {
  return NOT_GIVEN_STATUSES.has(getStatusKey(status));
}

/** True if `status` is in neither list, so that only the user can say whether the dose was given. */
export function isUnknownStatus(status: string): boolean {
  return !isNotGivenStatus(status) && !GIVEN_STATUSES.has(getStatusKey(status));
}
