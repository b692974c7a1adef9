import { deriveDiaryKey } from './diaryKey';
import {
  createRecoveryCode,
  isCodeEnding,
  parseRecoveryCode,
  splitRecoveryCode,
} from './recoveryCode';

const CODE = '4715YBYCR0K5TJ2S0419J9MF6J3JP6RZ';

const findProblem = input => {
  try {
    parseRecoveryCode(input);
    return null;
  } catch (error) {
    return error.problem;
  }
};

test('a new code is valid and differs from the previous one', () => {
  const code = createRecoveryCode();
  expect(parseRecoveryCode(code)).toBe(code);
  expect(createRecoveryCode()).not.toBe(code);
});

test.each([
  ['lower case', CODE.toLowerCase()],
  ['hyphens', splitRecoveryCode(CODE).join('-')],
  [
    'a byte order mark and line ends',
    `\uFEFF${splitRecoveryCode(CODE).join(' \r\n')}`,
  ],
  ['Arabic digits', CODE.replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'[digit])],
  ['look-alike letters', CODE.replaceAll('0', 'o').replaceAll('1', 'l')],
  ['a Turkish capital I', CODE.replaceAll('1', 'İ')],
])('a code reads the same with %s', (_, input) => {
  expect(input).not.toBe(CODE);
  expect(parseRecoveryCode(input)).toBe(CODE);
});

test('every single wrong character is named as a typo', () => {
  const typos = [...CODE].flatMap((original, index) =>
    [...'0123456789ABCDEFGHJKMNPQRSTUVWXYZé']
      .filter(character => character !== original)
      .map(
        character => CODE.slice(0, index) + character + CODE.slice(index + 1),
      ),
  );
  expect(new Set(typos.map(findProblem))).toEqual(new Set(['typo']));
});

test('a missing character is named as a wrong length', () => {
  expect(findProblem(CODE.slice(1))).toBe('length');
});

test('the confirmation needs at least the last four characters', () => {
  expect(
    [CODE.slice(-3), CODE.slice(0, 4), CODE.slice(-4), CODE].map(input =>
      isCodeEnding(input, CODE),
    ),
  ).toEqual([false, false, true, true]);
});

test('a stored ciphertext still decrypts with its code', () => {
  const key = deriveDiaryKey(CODE);
  expect(key.id).toBe('5b0c289487a0022f0d14e10781e422aa');
  expect(
    key.decryptJson(
      {
        ciphertext:
          'N/3VXwP2E4Ht1vVBW12Mf+UMbmNKyPT0HOHP61w7yAr3P29etBJs6bR5W4YUG0zQ0kUA/S9dvDnEFOs+VKm2m6oktHIqBadqiw==',
      },
      'context',
    ),
  ).toEqual({ body: 'الحمد لله 🌙' });
});
