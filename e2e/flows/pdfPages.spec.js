// Prints the PDF's HTML with Chromium, which is also Android's renderer. The test results keep each PDF.
import { randomUUID } from 'node:crypto';
import { expect, test } from '@playwright/test';
import sampleRigs from '../../dev/sampleRigs.json';
import { COMPONENT_TYPE_LABELS } from '../../src/domain/labels';
import { MAX_COMPONENT_COUNT, MAX_LENGTHS, MAX_PHOTO_COUNT, MAX_TAG_COUNT } from '../../src/domain/limits';
import { createEmptyComponent, createEmptyRig } from '../../src/domain/rigs';
import { renderDocument, renderPage } from '../../src/services/export/pdf/markup';
import { drawRigPage } from '../../src/services/export/pdf/rigPage';
import { createPhotoFile } from '../support/app';

const TOTALS = {
  sessionCount: 12,
  catchCount: 22,
  biteCount: 34,
  missCount: 12,
  confidenceSum: 50,
  timedMinutes: 900,
  timedCatchCount: 14,
};
const CONDITIONS = { clarity: 'stained', wind: 'light', depthM: 3.6576, timeOfDay: 'dawn' };
const COMPONENT_TYPES = Object.keys(COMPONENT_TYPE_LABELS);
const FILL_TEXTS = ['Slow retrieve along the weed edge. ', 'W', '@', 'Щука ', '鮎釣り', '🎣', 'a\n'];

const createList = (length, createItem) => Array.from({ length }, (_, index) => createItem(index));

function buildRigDetails({ components = [], ...fields }, captions = []) {
  const rig = {
    ...createEmptyRig(randomUUID(), 0),
    ...fields,
    components: components.map((component, position) => ({
      ...createEmptyComponent(randomUUID(), component.type, position),
      ...component,
    })),
  };
  return { rig, photos: captions.map((caption) => ({ contentHash: 'photo', caption })), totals: TOTALS };
}

function buildLongestRig(fillText, componentCount) {
  const fill = (field) => Array.from(fillText.repeat(MAX_LENGTHS[field])).slice(0, MAX_LENGTHS[field]).join('');
  const fillFields = (...fields) => Object.fromEntries(fields.map((field) => [field, fill(field)]));
  const rig = {
    ...fillFields('name', 'variantName', 'species', 'placeLabel'),
    notes: fill('rigNotes'),
    tags: createList(MAX_TAG_COUNT, () => fill('tag')),
    conditions: CONDITIONS,
    components: createList(componentCount, (index) => ({
      ...fillFields('description', 'color', 'size', 'material', 'lengthText'),
      type: COMPONENT_TYPES[index % COMPONENT_TYPES.length],
      attachmentType: ['fixed', 'sliding', 'dropper'][index % 3],
    })),
  };
  return buildRigDetails(
    rig,
    createList(MAX_PHOTO_COUNT, () => fill('caption')),
  );
}

const buildManyPartsRig = (componentCount, photoCount) =>
  buildRigDetails(
    {
      name: `${componentCount} parts`,
      conditions: CONDITIONS,
      components: createList(componentCount, (index) => ({
        type: COMPONENT_TYPES[index % COMPONENT_TYPES.length],
        description: `Part ${index + 1}`,
        size: '15 g',
      })),
    },
    createList(photoCount, (index) => `Photo ${index + 1}`),
  );

const RIG_SETS = {
  usual: [
    ...sampleRigs.map((rig, index) =>
      buildRigDetails(
        { ...rig, placeLabel: 'Mill basin', conditions: CONDITIONS },
        createList(index, () => 'Tied and ready at the weir'),
      ),
    ),
    buildRigDetails({ name: 'Only a name' }),
    buildRigDetails({ name: 'No parts', notes: 'From a photo.' }, ['As found', null]),
  ],
  largest: [
    buildManyPartsRig(20, 2),
    buildManyPartsRig(34, 0),
    buildManyPartsRig(MAX_COMPONENT_COUNT, MAX_PHOTO_COUNT + 2),
    ...FILL_TEXTS.flatMap((text) => [buildLongestRig(text, MAX_COMPONENT_COUNT), buildLongestRig(text, 2)]),
  ],
};

async function showPages(page, rigDetailsList) {
  const { buffer } = await createPhotoFile(page, { width: 400, height: 300 });
  const loadPhotoUrl = async () => `data:image/jpeg;base64,${buffer.toString('base64')}`;
  const context = { depthUnit: 'ft', dateText: 'June 1, 2026', loadPhotoUrl };
  const pages = await Promise.all(rigDetailsList.map((rigDetails) => drawRigPage(rigDetails, context)));
  await page.setViewportSize({ width: 1190, height: 1520 });
  await page.setContent(renderDocument(pages.map(renderPage)));
}

/** Runs in the page. Returns each text or photo that leaves the margins, crosses a panel's edge or overlaps another. */
function findLayoutFaults() {
  // A glyph box includes the font's leading, so vertical overlaps up to this many points touch no ink.
  const TOLERANCE = 3;
  const isInside = (inner, outer) =>
    inner.x >= outer.x - 1 &&
    inner.y >= outer.y - TOLERANCE &&
    inner.x + inner.width <= outer.x + outer.width + 1 &&
    inner.y + inner.height <= outer.y + outer.height + TOLERANCE;
  const intersects = (left, right) =>
    Math.min(left.x + left.width, right.x + right.width) - Math.max(left.x, right.x) > 1 &&
    Math.min(left.y + left.height, right.y + right.height) - Math.max(left.y, right.y) > TOLERANCE;

  return Array.from(document.querySelectorAll('svg')).flatMap((svg, pageIndex) => {
    const { width, height } = svg.viewBox.baseVal;
    const printableBox = { x: 30, y: 30, width: width - 60, height: height - 45 };
    const panels = Array.from(svg.querySelectorAll(':scope > rect'), (element) => element.getBBox());
    const items = Array.from(svg.querySelectorAll('text, image'), (element) => ({ element, box: element.getBBox() }));
    const isFaulty = ({ box }, index) =>
      box.width > 0 &&
      (!isInside(box, printableBox) ||
        panels.some((panel) => intersects(box, panel) && !isInside(box, panel)) ||
        items.slice(0, index).some((other) => intersects(box, other.box)));
    return items.filter(isFaulty).map(({ element }) => `page ${pageIndex + 1}: ${element.textContent || 'image'}`);
  });
}

for (const [setName, rigDetailsList] of Object.entries(RIG_SETS)) {
  for (const format of ['Letter', 'A4']) {
    test(`${setName} rigs print as one ${format} page each`, async ({ page }, testInfo) => {
      await showPages(page, rigDetailsList);
      const pdf = await page.pdf({ format, path: testInfo.outputPath('rigs.pdf') });
      expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(rigDetailsList.length);
    });
  }

  test(`nothing on the pages of ${setName} rigs is clipped or overlaps`, async ({ page }) => {
    await showPages(page, rigDetailsList);
    expect(await page.evaluate(findLayoutFaults)).toEqual([]);
  });
}

test('no type is smaller than 8 pt', async ({ page }) => {
  await showPages(page, RIG_SETS.largest);
  const fontSizes = await page.$$eval('tspan', (spans) =>
    spans.map((span) => parseFloat(getComputedStyle(span).fontSize)),
  );
  expect(Math.min(...fontSizes)).toBeGreaterThanOrEqual(8);
});

test('60 short components and 20 photos are all on the page', async ({ page }) => {
  await showPages(page, [buildManyPartsRig(MAX_COMPONENT_COUNT, MAX_PHOTO_COUNT)]);
  await expect(page.locator('tspan', { hasText: /Part \d+/ })).toHaveCount(MAX_COMPONENT_COUNT);
  await expect(page.locator('image')).toHaveCount(MAX_PHOTO_COUNT);
});

test('the components that do not fit are counted in a note', async ({ page }) => {
  await showPages(page, [buildLongestRig(FILL_TEXTS[0], MAX_COMPONENT_COUNT)]);
  const shownCount = await page.locator('svg > g').count();
  await expect(page.getByText(`${MAX_COMPONENT_COUNT - shownCount} more parts in the app`)).toBeVisible();
});

test('markup and formulas in any field stay text', async ({ page }) => {
  const text = '<img src=x> =1+1';
  const fields = { name: text, notes: text, tags: [text], components: [{ type: 'lure', description: text }] };
  await showPages(page, [buildRigDetails(fields, [text])]);
  await expect(page.locator('img')).toHaveCount(0);
  await expect(page.locator('tspan', { hasText: text })).toHaveCount(5);
});
