import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { XMLParser } from 'fast-xml-parser';

const DATA_DIRECTORY = 'cdsi/supporting-data';
const ANTIGEN_FILE_PATTERN = /^AntigenSupportingData-.*\.xml$/;
const SCHEDULE_FILE_NAME = 'ScheduleSupportingData.xml';

// The XML writes an absent value as an empty element. The parser drops those, so fields are optional.

export interface CdsiPeriod {
  effectiveDate?: string;
  cessationDate?: string;
}

export interface CdsiAge extends CdsiPeriod {
  absMinAge?: string;
  minAge?: string;
  earliestRecAge?: string;
  latestRecAge?: string;
  maxAge?: string;
}

export interface CdsiInterval extends CdsiPeriod {
  fromPrevious?: string;
  fromTargetDose?: string;
  fromMostRecent?: string;
  fromRelevantObs?: { text: string };
  absMinInt?: string;
  minInt?: string;
  earliestRecInt?: string;
  latestRecInt?: string;
  intervalPriority?: string;
}

export interface CdsiVaccine {
  cvx: string;
  mvx?: string;
  tradeName?: string;
  beginAge?: string;
  endAge?: string;
}

export interface CdsiCondition {
  conditionType: string;
  startDate?: string;
  endDate?: string;
  beginAge?: string;
  endAge?: string;
  interval?: string;
  doseCount?: string;
  doseType?: string;
  doseCountLogic?: string;
  vaccineTypes?: string;
}

export interface CdsiConditionalSkip {
  context: string;
  setLogic: string;
  set: (CdsiPeriod & { conditionLogic?: string; condition: CdsiCondition[] })[];
}

export interface CdsiDose {
  age?: CdsiAge[];
  interval?: CdsiInterval[];
  allowableInterval?: CdsiInterval;
  preferableVaccine?: CdsiVaccine[];
  allowableVaccine?: CdsiVaccine[];
  inadvertentVaccine?: CdsiVaccine[];
  conditionalSkip?: CdsiConditionalSkip[];
  recurringDose: string;
  seasonalRecommendation?: { startDate: string; endDate?: string };
}

export interface CdsiSeries {
  seriesName: string;
  targetDisease: string;
  seriesType: string;
  requiredGender?: string[];
  selectSeries: {
    defaultSeries: string;
    productPath: string;
    seriesGroup: string;
    seriesPreference?: string;
    maxAgeToStart?: string;
  };
  seriesDose: CdsiDose[];
}

export interface CdsiAntigen {
  sourceFile: string;
  immunity?: { dateOfBirth?: { immunityBirthDate: string; birthCountry?: string } };
  series: CdsiSeries[];
}

export interface CdsiLiveConflict {
  previous: { cvx: string };
  current: { cvx: string };
  minConflictEndInterval: string;
  conflictEndInterval: string;
}

export interface CdsiScheduleData {
  liveVirusConflicts: { liveVirusConflict: CdsiLiveConflict[] };
  cvxToAntigenMap: {
    cvxMap: { cvx: string; association: { antigen: string; associationEndAge?: string }[] }[];
  };
}

const LIST_PATH_PATTERN =
  /\.(series|requiredGender|seriesDose|seriesDose\.(age|interval)|\w+Vaccine|conditionalSkip|set|condition|association)$/;

const parser = new XMLParser({
  parseTagValue: false,
  jPath: true,
  isArray: (_tagName, tagPath) => LIST_PATH_PATTERN.test(String(tagPath)),
});

function isEmpty(value: unknown): boolean {
  return value === '' || (typeof value === 'object' && Object.values(value ?? {}).every(isEmpty));
}

function dropEmptyValues(_key: string, value: unknown): unknown {
  if (isEmpty(value)) return undefined;
  return Array.isArray(value) ? value.filter((element) => !isEmpty(element)) : value;
}

function readXml<Content>(sourceDirectory: string, fileName: string): Content {
  const text = readFileSync(path.join(sourceDirectory, DATA_DIRECTORY, fileName), 'utf8');
  return JSON.parse(JSON.stringify(parser.parse(text), dropEmptyValues)) as Content;
}

export function readAntigens(sourceDirectory: string): CdsiAntigen[] {
  return readdirSync(path.join(sourceDirectory, DATA_DIRECTORY))
    .filter((fileName) => ANTIGEN_FILE_PATTERN.test(fileName))
    .sort()
    .map((fileName) => ({
      ...readXml<{ antigenSupportingData: CdsiAntigen }>(sourceDirectory, fileName)
        .antigenSupportingData,
      sourceFile: `${DATA_DIRECTORY}/${fileName}`,
    }));
}

export function readScheduleData(sourceDirectory: string): CdsiScheduleData {
  return readXml<{ scheduleSupportingData: CdsiScheduleData }>(sourceDirectory, SCHEDULE_FILE_NAME)
    .scheduleSupportingData;
}
