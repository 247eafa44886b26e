import { expect, test } from '@playwright/test';
import { breakServiceMethod, openApp, openScreen } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { getButton, getField, getHeading } from '../support/locators';

const LONG_NAME = 'Extra-long fluorocarbon drop shot for the north shore points';
const LONG_NOTES = 'Slow retrieve along the weed edge, with a long pause after each hop. '.repeat(22);

const openSessionsTab = (page) => page.getByRole('tab', { name: 'Sessions' }).click();

test('session log', async ({ page }) => {
  await page.clock.setFixedTime(new Date('2027-01-10T01:40:00-06:00'));
  const { rigs } = await openApp(page, { sample: { rigCount: 3, sessionCount: 9 } });
  await openScreen(page, 'SessionLog', { rigId: rigs[0].id });
  await expect(page.getByText('From this rig')).toBeVisible();
  await captureScreen(page, 'session-log-new');

  await getField(page, 'Catches').fill('2');
  await getField(page, 'Bites').fill('4');
  await getButton(page, 'Increase misses').dblclick();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await captureScreen(page, 'session-log-filled');
  await captureScreen(page, 'session-log-conditions', { scrollTo: getHeading(page, 'Conditions') });

  await getButton(page, /^Date, /).click();
  await captureScreen(page, 'session-log-date');
  await getButton(page, 'Done').click();

  await getField(page, 'Catches').fill('1200');
  await getField(page, 'Misses').fill('5');
  await getField(page, 'Hours').fill('200');
  await getField(page, 'Session notes').fill(LONG_NOTES);
  await getButton(page, 'Save session').click();
  await expect(page.getByText('Misses cannot exceed bites.')).toBeInViewport();
  await captureScreen(page, 'session-log-errors');
  await captureScreen(page, 'session-log-long-notes', { scrollTo: getHeading(page, 'Time fished') });
});

test('session drafts at the free limit', async ({ page }) => {
  const { rigs } = await openApp(page, { sample: { rigCount: 3, sessionCount: 10 } });
  await openScreen(page, 'SessionLog', { rigId: rigs[0].id });
  await getButton(page, 'Increase catches').click();
  await getButton(page, 'Close').click();
  await captureScreen(page, 'session-log-leave');
  await getButton(page, 'Keep as draft').click();
  await openSessionsTab(page);
  await expect(getButton(page, /Continue session/)).toBeVisible();
  await captureScreen(page, 'sessions-draft');
  await getButton(page, /Continue session/).click();
  await expect(page.getByText('The free plan holds 10 sessions.')).toBeVisible();
  await captureScreen(page, 'session-log-resumed-at-limit');
});

test('sessions tab and session detail', async ({ page }) => {
  await openApp(page, { isPremium: true });
  await openSessionsTab(page);
  await expect(page.getByText('No sessions yet')).toBeVisible();
  await captureScreen(page, 'sessions-empty');

  const { sessions } = await page.evaluate(() => globalThis.retieDev.loadSampleNotebook({ sessionCount: 60 }));
  await expect(getHeading(page, 'Last 12 months')).toBeVisible();
  await captureScreen(page, 'sessions-filled');

  await getButton(page, 'Add session').click();
  await captureScreen(page, 'sessions-add');
  await getButton(page, 'Close').click();

  await openScreen(page, 'SessionDetail', { sessionId: sessions[0].id });
  await expect(getButton(page, 'Edit session')).toBeVisible();
  await captureScreen(page, 'session-detail');
  await getButton(page, 'Delete session').click();
  await captureScreen(page, 'session-detail-delete');
});

test('sessions with the longest text, without results and in error', async ({ page }) => {
  const { rigs, sessions } = await openApp(page, { isPremium: true, sample: { sessionCount: 60 } });
  await openSessionsTab(page);
  await openScreen(page, 'SessionDetail', { sessionId: sessions[0].id });
  const longRig = { ...rigs[0], name: LONG_NAME };
  const longSession = { ...sessions[0], rigId: longRig.id, startedAt: Date.now(), notes: LONG_NOTES.slice(0, 1000) };
  await page.evaluate(
    async ({ rig, session }) => {
      await globalThis.retieDev.services.rigs.saveRig({ rig });
      await globalThis.retieDev.services.sessions.saveSession({ session });
    },
    { rig: longRig, session: { ...longSession, catches: 9999, bites: 9999, durationMinutes: 10079 } },
  );
  await expect(page.getByText(longSession.notes)).toBeVisible();
  await captureScreen(page, 'session-detail-longest');
  await getButton(page, 'Back').click();
  await getButton(page, /Filter by rig/).click();
  await page.getByRole('dialog').getByRole('button', { name: LONG_NAME }).click();
  await captureScreen(page, 'sessions-filtered-longest');

  await page.evaluate(async (rigId) => {
    const { sessionList, deletion } = globalThis.retieDev.services;
    for (const { session } of (await sessionList.listSessions({ rigId })).items)
      await deletion.deleteSession(session.id);
  }, longRig.id);
  await expect(page.getByText('No sessions with this rig yet')).toBeVisible();
  await captureScreen(page, 'sessions-no-results');

  await breakServiceMethod(page, 'sessionList.listSessions', 'disk I/O error');
  await getButton(page, 'Show all rigs').click();
  await expect(page.getByText('Couldn’t load your sessions')).toBeVisible();
  await captureScreen(page, 'sessions-error');

  await openScreen(page, 'SessionDetail', { sessionId: longSession.id });
  await expect(page.getByText('This session was deleted')).toBeVisible();
  await captureScreen(page, 'session-detail-deleted');
});

test('sessions tab while it loads', async ({ page }) => {
  await openApp(page);
  await breakServiceMethod(page, 'sessionList.listSessions');
  await openSessionsTab(page);
  await captureScreen(page, 'sessions-loading');
});
