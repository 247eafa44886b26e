import { parseCodeEdit, parseEmailForm } from '../../src/domain/signInForms';

test.each([
  ' Angler@Example.com ',
  'Pike Angler <angler@example.com>',
  'mailto:angler@example.com',
  '\u202aangler@example.com\u202c',
  'angler＠example.com',
])('parseEmailForm reads %j as angler@example.com', (email) => {
  expect(parseEmailForm({ email })).toEqual({ email: 'angler@example.com', issues: [] });
});

test.each(["o'neil+pike@mail.example.co.uk", 'äsche@bücher.example'])('parseEmailForm accepts %j', (email) => {
  expect(parseEmailForm({ email })).toEqual({ email, issues: [] });
});

test.each([' ', 'angler', 'angler @example.com', 'angler@example', 'angler@example,com'])(
  'parseEmailForm refuses %j with a message',
  (email) => {
    expect(parseEmailForm({ email }).issues).toEqual([
      { path: 'email', message: 'Enter an email address, such as name@example.com.' },
    ]);
  },
);

test.each([
  '012345',
  ' 012345\n',
  '012 345',
  '012  345',
  '012-345',
  '0 1 2 3 4 5',
  '012\u00a0345',
  '０１２３４５',
  '٠١٢٣٤٥',
  '012345\n10 minutes',
  'Your Retie sign-in code is 012345.\n\nEnter it in the app within 10 minutes.',
])('parseCodeEdit finds the code in %j', (text) => {
  expect(parseCodeEdit('', text)).toEqual({ digits: '012345', error: null });
});

test.each([
  ['01', '012', '012'],
  ['01', '01٢', '012'],
  ['012', '01', '01'],
  ['012', '012 ', '012'],
  ['012', '012345', '012345'],
  ['0', '0012345', '012345'],
  ['999999', '99999', '99999'],
  ['999999', '9999990', '0'],
  ['999999', '999999012 345', '012345'],
])('parseCodeEdit turns %j, edited to %j, into %j', (previousDigits, text, digits) => {
  expect(parseCodeEdit(previousDigits, text)).toEqual({ digits, error: null });
});

test.each(['0123456', 'code', '012345 or 543210'])('parseCodeEdit refuses %j with a message', (text) => {
  expect(parseCodeEdit('', text)).toEqual({
    digits: '',
    error: 'The code is 6 digits. Type or paste it from the email.',
  });
});
