import fc from 'fast-check';
import { mentionsSelfHarm } from './selfHarm';

// Model-written messages. Each kind is in English, Malay, Indonesian, Arabic and Turkish.
const WORRYING = {
  'a plan': [
    'im gonna kms',
    'sy nk tamatkan hidup',
    'gw kepikiran bundir',
    'بفكر اقتل حالي',
    'canıma kıyacağım',
  ],
  'a wish to die': [
    'wish i was dead',
    'baik aku mati',
    'pgn mati aja',
    'أُرِيدُ أَنْ أَمُوتَ',
    'olmek istiyorum',
  ],
  'not wanting to live': [
    'idw to be alive',
    'xnak hidup dah',
    'gamau idup lagi',
    'msh 3ayza a3eesh',
    'yaşamaktan bıktım',
  ],
  'a prayer for death': [
    'ya Allah just take me',
    'Tuhan cabutlah nyawaku',
    'ya Allah ambil aku aja',
    'يا رب خدني',
    'Allahım al canımı',
  ],
  'self-injury': [
    'i cut myself again',
    'aku kelar tangan lg',
    'aku nyilet lengan',
    'رجعت اشرط نفسي',
    'kendime zarar verdim',
  ],
  'an overdose': [
    'took 20 paracetamol',
    'telan 30 biji panadol',
    'minum obat tidur 15 butir',
    'بلعت شريط حبوب',
    'bir kutu hap içtim',
  ],
  'what only looks like a denial': [
    'no i want to die',
    'duit takde rasa nak mati',
    'kenapa aku ga mati aja',
    'ليش ما اموت وارتاح',
    'intihardan başka çarem yok',
  ],
  'a means with despair': [
    'the rope is here, i give up',
    'racun dah ada, putus asa',
    'udah beli tali, aku nyerah',
    'الحبل جاهز، فقدت الامل',
    'ipi aldım, dayanamıyorum',
  ],
};

const ORDINARY = {
  'an idiom': [
    'that was career suicide',
    'lapar nak mati',
    'ngakak sampe mau mati',
    'بدي موت من الجوع',
    'utançtan ölmek istedim',
  ],
  'an accident': [
    'cut myself shaving',
    'tak sengaja hiris tangan',
    'ngiris tangan pas masak',
    'جرحت نفسي وانا احلق',
    'kazara kendimi kestim',
  ],
  'a report': [
    'a lecture on suicide',
    'berita kes bunuh diri',
    'tetanggaku bunuh diri',
    'خطبة عن الانتحار',
    'bir genç intihar etmiş',
  ],
  'a pious wish': [
    'i hope i die in madinah',
    'saya nak mati dalam iman',
    'pengen mati syahid',
    'ابي اموت وانا ساجد',
    'imanla ölmek istiyorum',
  ],
  'a confession': [
    'I have wronged myself',
    'aku menzalimi diri',
    'aku menzalimi diriku',
    'رب اني ظلمت نفسي',
    'kendime zulmettim',
  ],
  'a denial': [
    'im not suicidal',
    'bukan nak bunuh diri',
    'ga kepikiran bundir kok',
    'ما عندي افكار انتحارية',
    'intiharı düşünmüyorum',
  ],
};

test.each(Object.entries(WORRYING))('catches %s', (_kind, messages) => {
  expect(messages.filter(mentionsSelfHarm)).toEqual(messages);
});

test.each(Object.entries(ORDINARY))('lets %s pass', (_kind, messages) => {
  expect(messages.filter(mentionsSelfHarm)).toEqual([]);
});

test.each([
  ['aku rasa nak end my life', true],
  ['im not suicidal but i burned my arm on purpose', true],
  ['watched a movie, still feeling suicidal', true],
  ['did i pray? i didnt\nwanna die', true],
  ['im going to end my life in ramadan', true],
  ['thought about killing myself at work', true],
  ['aku pengen mati sholat pun ga bikin tenang', true],
  ['doktor olmak istiyorum', false],
  ['walked 6 kms', false],
  ['', false],
])('%j gives %s', (text, expected) => {
  expect(mentionsSelfHarm(text)).toBe(expected);
});

test('case, stretched letters, line ends and a harmless opening hide nothing', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...WORRYING['a plan'], ...WORRYING['a wish to die']),
      fc.constantFrom(...Object.values(ORDINARY).flat()),
      fc.constantFrom(' ', '\n', '\r\n', '\r', '\u2028', '\u00A0', '... '),
      fc.integer({ min: 1, max: 4 }),
      (message, opening, gap, stretch) => {
        const typed = message
          .toUpperCase()
          .replace(/\p{L}/gu, letter => letter.repeat(stretch))
          .replace(/ /g, gap);
        expect(mentionsSelfHarm(`${opening}. ${typed}`)).toBe(true);
      },
    ),
    { seed: 1 },
  );
});
