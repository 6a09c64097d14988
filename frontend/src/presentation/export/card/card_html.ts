import { getCountryName } from '@/domain/catalogue/country_lookup';
import type { Dataset } from '@/domain/dataset/dataset';
import type { CalendarDate } from '@/domain/dates/calendar_date';
import { buildVaccinationCard, type CardDiseaseGroup } from '@/domain/export/vaccination_card';
import type { Dose, Profile, ProfileRecords } from '@/domain/records/record_types';
import type { Schedule } from '@/domain/schedule/schedule_types';
import { createCatalogueNames, type CatalogueNames } from '@/i18n/catalogue_names';
import type { Formatter } from '@/i18n/formatter';
import { LANGUAGES } from '@/i18n/languages';

import { CARD_STYLES } from './card_styles';
import { html, type Markup } from './markup';

interface CardOptions {
  dataset: Dataset;
  today: CalendarDate;
  /** Decides the card's language. */
  formatter: Formatter;
}

interface CardContext extends CardOptions {
  profile: Profile;
  names: CatalogueNames;
}

const NOT_COUNTED_MARK = '*';

/** Returns the printable vaccination card as a self-contained HTML document. */
export function renderCardHtml(
  records: ProfileRecords,
  schedule: Schedule,
  options: CardOptions,
): string {
  const { dataset, formatter } = options;
  const { t, language } = formatter;
  const catalogue = dataset.getCatalogue();
  const { diseaseGroups, doses } = buildVaccinationCard(records, schedule, catalogue);
  const context = {
    ...options,
    profile: records.profile,
    names: createCatalogueNames(catalogue, t),
  };
  return html`<!doctype html>
    <html lang="${language}" dir="${LANGUAGES[language].isRtl ? 'rtl' : 'ltr'}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${t('export.card.title')} · ${records.profile.name}</title>
        ${CARD_STYLES}
      </head>
      <body>
        ${renderHeader(context)}
        ${diseaseGroups.length > 0 && renderDiseaseTable(diseaseGroups, context)}
        ${doses.length > 0 && renderDoseTable(doses, context)}
        ${diseaseGroups.length === 0 && html`<p>${t('export.card.noDoses')}</p>`}
        <footer>
          <div class="signature">${t('export.card.signature')}</div>
          ${t('export.card.disclaimer')}
        </footer>
      </body>
    </html>`.source;
}

function renderHeader({ profile, dataset, today, formatter }: CardContext): Markup {
  const { t, language } = formatter;
  const date = formatter.formatDate(profile.birthDate);
  const facts = [
    [
      t('export.card.birthDate'),
      profile.isBirthDateEstimated ? t('export.card.estimatedDate', { date }) : date,
    ],
    [t('export.card.species'), profile.species && t(`common.species.${profile.species}`)],
    [
      t('export.card.sex'),
      profile.sex !== 'unknown' && t(`common.sexes.${profile.kind}.${profile.sex}`),
    ],
    [t('export.card.country'), getCountryName(dataset.getCountryList(), profile.country, language)],
    [t('export.card.issuedOn'), formatter.formatDate(today)],
  ] as const;
  return html`<header>
    <div class="kind">
      <span>${t('export.card.title')}</span><span>${t('common.appName')}</span>
    </div>
    <h1><bdi>${profile.name}</bdi></h1>
    <dl>
      ${facts.map(
        ([label, value]) =>
          value &&
          html`<div>
            <dt>${label}</dt>
            <dd>${value}</dd>
          </div>`,
      )}
    </dl>
  </header>`;
}

function renderDiseaseTable(groups: readonly CardDiseaseGroup[], context: CardContext): Markup {
  const { t } = context.formatter;
  const hasUncountedDose = groups.some(({ dates }) => dates.some(({ isCounted }) => !isCounted));
  return html`<h2>${t('export.card.byDisease')}</h2>
    <table>
      <thead>
        <tr>
          <th style="width: 29%">${t('export.card.disease')}</th>
          <th>${t('export.card.dates')}</th>
        </tr>
      </thead>
      <tbody>
        ${groups.map((group) => renderDiseaseRow(group, context))}
      </tbody>
    </table>
    ${hasUncountedDose && html`<p><small>${NOT_COUNTED_MARK} ${t('export.card.notCounted')}</small></p>`}`;
}

function renderDiseaseRow(group: CardDiseaseGroup, { formatter, names }: CardContext): Markup {
  const { t } = formatter;
  const dates = group.dates.map(
    ({ date, isCounted }) =>
      html`<span class="date"
        >${formatter.formatDate(date)}${!isCounted && NOT_COUNTED_MARK}</span
      >`,
  );
  return html`<tr>
    <td class="strong">${names.formatDiseaseList(group.diseaseIds)}</td>
    <td>
      ${dates}
      ${group.reportedCount > 0 && html`<div>${t('export.card.reported', { count: group.reportedCount })}</div>`}
      ${group.hadDisease && html`<div>${t('export.card.hadDisease')}</div>`}
    </td>
  </tr>`;
}

/** The name is in the table's head, which repeats on each printed page. */
function renderDoseTable(doses: readonly Dose[], context: CardContext): Markup {
  const { t } = context.formatter;
  const columnWidths = { date: 17, vaccine: 41, dose: 8, lot: 14, clinic: 20 };
  const columnNames = Object.keys(columnWidths) as (keyof typeof columnWidths)[];
  return html`<table>
    <colgroup>
      ${columnNames.map((name) => html`<col style="width: ${columnWidths[name]}%" />`)}
    </colgroup>
    <thead>
      <tr>
        <th class="title" colspan="${columnNames.length}">
          <h2>${t('export.card.allDoses')} · <bdi>${context.profile.name}</bdi></h2>
        </th>
      </tr>
      <tr>
        ${columnNames.map((name) => html`<th>${t(`export.card.${name}`)}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${doses.map((dose) => renderDoseRow(dose, context))}
    </tbody>
  </table>`;
}

function renderDoseRow(dose: Dose, { profile, formatter, names }: CardContext): Markup {
  const validity =
    dose.validUntil &&
    formatter.t('export.card.validUntil', { date: formatter.formatDate(dose.validUntil) });
  const vaccineName = names.getDoseName(dose);
  const diseaseList = names.formatDiseaseList(dose.diseaseIds);
  return html`<tr>
    <td>
      ${formatter.formatDate(dose.dateGiven)}<small
        >${formatter.formatAgeAtEvent(profile.birthDate, dose.dateGiven)}</small
      >
    </td>
    <td>
      <bdi class="strong">${vaccineName}</bdi>
      ${diseaseList !== vaccineName && html`<small>${diseaseList}</small>`}
      ${validity && html`<div>${validity}</div>`}
    </td>
    <td>${dose.doseNumber}</td>
    <td><bdi>${dose.lot}</bdi></td>
    <td><bdi>${dose.clinic}</bdi></td>
  </tr>`;
}
