import { buildCredential, buildHealthCardFile, buildQrTexts } from '@test/builders/import_builders';

import { test } from '../support/fixtures';
import { BABY, buildNamedDose } from '../support/sample_family';

const CHILD = { ...BABY, birthDate: '2019-03-14', country: 'UA' };

const CARD_ROWS = [
  ['BCG', '16.03.19'],
  ['Pentaxim', '14.05.19'],
  ['Pentaxim', '02.07.19'],
  ['Priorix', '20.03.20'],
];

const FAMILY_CSV = [
  'Name,Date of birth,Vaccine,Date,Lot,Status',
  'Mia,2019-03-13,BCG,2019-03-16,0412,',
  'Mia,2019-03-13,Pentaxim,06/05/2019,R3A21,',
  'Mia,2019-03-13,Priorx,2020-03-20,A69CE,',
  'Mia,2019-03-13,BCG,2019-03-16,,',
  'Mia,2019-03-13,Flu,2021-10-20,,Refused',
  'Mia,2019-03-13,Varivax,2021-11-02,,On hold',
  'Sam,2022-01-15,BCG,2022-01-20,,',
].join('\n');

async function drawPaperCard(browser) {
  const page = await browser.newPage({ viewport: { width: 900, height: 560 } });
  const rows = CARD_ROWS.map(
    ([vaccine, date]) =>
      `<p style="display:flex;justify-content:space-between;margin:0;padding:16px 0 4px;border-top:1px solid #998;font:italic 44px serif;color:#236"><span>${vaccine}</span>${date}</p>`,
  );
  await page.setContent(
    `<body style="margin:40px;background:#39424e"><div style="padding:30px;height:420px;background:#f7ebb5;rotate:-1.5deg"><h2 style="font:bold 28px serif">RECORD OF VACCINATIONS</h2>${rows.join('')}</div>`,
  );
  const image = await page.screenshot();
  await page.close();
  return image;
}

async function openImport(app, { profile = CHILD, doses = [], settings = {} } = {}) {
  await app.openFamily({ profile: [profile], dose: doses }, settings);
  await app.openProfile(profile.name);
  await app.press(app.t('profile.actions.importPaper'));
}

test('paper import with a photo', async ({ app, browser, captureScreen }) => {
  const { t, page } = app;
  await openImport(app);
  await captureScreen('import_paper_start');

  await app.chooseFile(
    t('import.paper.choosePhotos'),
    'card.png',
    await drawPaperCard(browser),
    'image/png',
  );
  const handle = app.getControl(t('import.photo.corners.bottomRight'), 'slider');
  await handle.hover();
  const { x, y } = await handle.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 10, y + 10, { steps: 6 });
  await page.mouse.up();
  await captureScreen('import_paper_crop');
  await app.press(t('common.done'));
  await captureScreen('import_paper_empty');

  await app.press(t('import.review.addRow'));
  for (const [vaccine, date] of CARD_ROWS.slice(0, 3)) {
    await app.fill(t('import.editor.vaccine'), vaccine);
    await app.fill(t('import.editor.date'), date);
    await app.press(t('import.editor.nextRow'));
  }
  await app.fill(t('import.editor.vaccine'), 'prior');
  await app.fill(t('import.editor.date'), '20.03.20');
  await captureScreen('import_paper_rows');

  await app.press(t('import.paper.fillFromSchedule'));
  await captureScreen('import_paper_from_schedule');
  await app.press(t('import.photo.zoomIn'));
  await app.press(t('import.review.save', { count: 3 }));
  await captureScreen('import_paper_unfinished');
});

test('paper import from the schedule', async ({ app, captureScreen }) => {
  await openImport(app, { profile: { ...CHILD, country: 'IN' } });
  await app.press(app.t('import.paper.typeRows'));
  await app.press(app.t('import.paper.fillFromSchedule'));
  await app.fill(app.t('import.editor.date'), '15.03.19');
  await captureScreen('import_paper_visit');
});

test('imports with the camera denied', async ({ app, captureScreen }) => {
  const { t } = app;
  await openImport(app, { settings: { cameraPermission: 'denied' } });
  await app.press(t('import.paper.takePhoto'));
  await captureScreen('import_paper_denied');

  await app.press(t('import.paper.typeRows'));
  await app.fill(t('import.editor.vaccine'), 'BCG');
  await app.fill(t('import.editor.date'), '16.03.18');
  await captureScreen('import_paper_date_error');

  await app.press(t('import.editor.removeRow'));
  await app.press(t('import.paper.digital'));
  await app.press(t('import.digital.scan'));
  await captureScreen('import_scan_denied');
});

test('import of a spreadsheet', async ({ app, captureScreen }) => {
  const { t } = app;
  await openImport(app);
  await app.press(t('import.paper.digital'));
  await captureScreen('import_digital_start');

  await app.chooseFile(
    t('import.digital.chooseFile'),
    'card.json',
    buildHealthCardFile().slice(0, 90),
  );
  await captureScreen('import_digital_refused');

  await app.chooseFile(t('import.digital.chooseFile'), 'family.csv', FAMILY_CSV);
  await captureScreen('import_digital_patients');
  await app.press('Mia, ');
  await captureScreen('import_digital_questions');
  await app.press('Priorx');
  await captureScreen('import_digital_unknown_vaccine');
  await app.press('Varivax');
  await captureScreen('import_digital_unknown_status');
});

test('import of a lot number for a recorded dose', async ({ app, captureScreen }) => {
  const csv = 'Vaccine,Date,Lot\nPriorix,2020-03-20,A69CE';
  await openImport(app, { doses: [buildNamedDose(CHILD, 'Priorix', '2020-03-20')] });
  await app.press(app.t('import.paper.digital'));

  await app.chooseFile(app.t('import.digital.chooseFile'), 'doses.csv', csv);
  await captureScreen('import_digital_missing_details');
});

test('import of a card in two QR codes', async ({ app, captureScreen }) => {
  const [firstCode, secondCode] = buildQrTexts(buildCredential(), 2);

  await openImport(app);
  await app.press(app.t('import.paper.digital'));
  await app.press(app.t('import.digital.scan'));
  await app.page.getByText(app.t('import.digital.scanPrompt')).waitFor();

  await app.scanQrCode(firstCode);
  await captureScreen('import_scan_progress');
  await app.scanQrCode(secondCode);
  await captureScreen('import_health_card');
});
