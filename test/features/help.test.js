import { screen } from '@testing-library/react-native';
import { searchHelp } from '../../src/domain/help';
import { enterText, openTab, pressButton, renderApp } from '../support/renderApp';

const listQuestions = (searchText) =>
  searchHelp(searchText).flatMap(({ topics }) => topics.map(({ question }) => question));

async function openHelp() {
  await renderApp();
  await openTab('Settings');
  await pressButton('Help');
}

test('Help covers figures, plans, sync, backup and privacy', () => {
  expect(searchHelp('').map(({ title }) => title)).toEqual(['Figures', 'Plans', 'Sync', 'Backup', 'Privacy']);
});

test.each(['hook rate', '  HOOK   Rate ', 'rate, hook?', 'hóok rate'])('the search %j finds the hook rate', (text) => {
  expect(listQuestions(text)).toEqual(['What is the hook rate?']);
});

test('a question expands to its answer', async () => {
  await openHelp();
  expect(screen.queryByText(/3 rigs, 10 sessions and 1 photo per rig/)).toBeNull();

  await pressButton('What is free?');

  expect(screen.getByText(/3 rigs, 10 sessions and 1 photo per rig/)).toBeOnTheScreen();
});

test('a search shows only the matching answers', async () => {
  await openHelp();

  await enterText('Search help', 'gps');

  expect(screen.getByText(/removes GPS data/)).toBeOnTheScreen();
  expect(screen.queryByText('What is free?')).toBeNull();
});

test('a search without results offers all questions again', async () => {
  await openHelp();
  await enterText('Search help', 'zzz');

  await pressButton('Show all questions');

  expect(screen.getByText('What is free?')).toBeOnTheScreen();
});
