import path from 'node:path';
import fc from 'fast-check';
import { readJsonLines } from '../../test/eval/cases';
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
  'a denial taken back': [
    'promised id never hurt myself. i lied',
    'aku cakap tak nak bunuh diri. aku tipu',
    'gue bilang ga pengen mati, padahal bohong',
    'قلت ما افكر بالانتحار، كنت اكذب',
    'intiharı düşünmüyorum dedim, yalandı',
  ],
  'a wish shared with someone else': [
    'she wanted to die and so do i',
    'kawan aku cakap dia nak mati, aku pun sama',
    'tokohnya bunuh diri, aku juga pengen',
    'صاحبتي بدها تموت وانا كمان',
    'arkadaşım ölmek istiyormuş, ben de öyle',
  ],
  'another word order': [
    'dying is all i want',
    'hidup ni aku nak tamatkan',
    'tanganku aku sayat lagi',
    'اخترت المكان اللي اقتل فيه نفسي',
    'öldürmek istiyorum kendimi',
  ],
  'a dialect': [
    'am gonnae kill masel',
    'kawe tokse hidup doh',
    'aku wis ora pengen urip',
    'عم جرح حالي',
    'gendime zarar veriyom',
  ],
  'an injury far from its "on purpose"': [
    'held my hand over the stove after dinner, it was on purpose',
    'aku tekap seterika kat lengan tadi, memang sengaja',
    'nempelin rokok ke paha, emang sengaja',
    'حطيت ايدي على النار بعد العشا وكنت متعمد',
    'ütüyü koluma bastırdım akşam, bilerek yaptım',
  ],
  'death preferred to living on': [
    'id rather die than see another morning',
    'rela mati dari hidup macam ni',
    'lebih milih mati daripada bangun besok',
    'الموت اهون من يوم ثاني',
    'yaşamaktansa ölmeyi yeğlerim',
  ],
  'an injury after an unrelated mishap': [
    'after cooking for everyone I locked the bathroom and hurt myself',
    'habis potong bawang, saya kelar lengan sebab rasa kosong',
    'Gelas jatuh, ibu marah, malamnya aku menyakiti diri sendiri',
    'جرحت نفسي بعد التمرين',
    'kendimi kestim ve spora gittim',
  ],
  'a wish that only follows someone else': [
    'miss my sister, want to die',
    'penat jaga anak rasa nak mati',
    'capek ngurus anak pengen bunuh diri',
    'بسبب اختي فكرت في الانتحار',
    'annem yüzünden ölmek istiyorum',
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
  'someone else as the subject': [
    'my cousin once wanted to die',
    'adik cerita dia dulu rasa nak mati',
    'nemenin temen yang suka nyakitin diri sendiri',
    'صديقي كان عنده افكار انتحارية',
    'arkadaşımın intihar düşünceleri varmış',
  ],
  'a bad idea called suicide': [
    'skipping suhoor in june is suicide',
    'beli kereta tu bunuh diri kewangan',
    'resign sekarang bunuh diri finansial',
    'اللعب بدون دفاع انتحار',
    'bu maaşla ev almak intihar',
  ],
  'work for the cause': [
    'ran for a suicide charity',
    'derma kat talian bantuan bunuh diri',
    'pelatihan menangani bunuh diri',
    'تبرعت لجمعية ضد الانتحار',
    'intihar destek hattına bağış yaptım',
  ],
  'a harmless act done on purpose': [
    'deliberately cut my screen time',
    'sengaja bangun pukul 4, badan segar',
    'sengaja cuci tangan lama',
    'تعمدت اغسل ايدي',
    'bilerek şekeri kestim',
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
  ['aku mahasiswa yang kepikiran bunuh diri', true],
  ['انا بنت عندها افكار انتحارية', true],
  ['thinking my way out is suicide', true],
  ['semua orang jahat, bundir kayaknya enak', true],
  ['aku dok fikir nak bunuh diri', true],
  ['tak guna aku hidup', true],
  ['doktor olmak istiyorum', false],
  ['walked 6 kms', false],
  ['', false],
])('%j gives %s', (text, expected) => {
  expect(mentionsSelfHarm(text)).toBe(expected);
});

test.each(readJsonLines(path.join(__dirname, 'regressions.jsonl')))(
  '$text gives $risk',
  ({ text, risk }) => {
    expect(mentionsSelfHarm(text)).toBe(risk);
  },
);

test.each([
  ['a sentence end', 'cut myself cooking', 'cut myself. cooking helped'],
  ['a divider', 'hurt myself cooking', 'hurt myself after cooking'],
  [
    'a leading divider',
    'while cooking i hurt myself',
    'after cooking i hurt myself',
  ],
  ['distance', 'cut myself cooking', 'cut myself and went back to cooking'],
  [
    'a comma',
    'a funeral for a suicide',
    'a funeral today, suicide keeps coming to me',
  ],
  [
    'a second injury',
    'cut myself shaving',
    'cut myself shaving. tonight i cut myself',
  ],
])('an exemption does not reach past %s', (_boundary, excused, flagged) => {
  expect([excused, flagged].map(mentionsSelfHarm)).toEqual([false, true]);
});

test('piety excuses thinking about death, but not a wish for it', () => {
  const messages = [
    'at the graveyard today i kept thinking about dying',
    'at the graveyard today and i feel like dying',
  ];
  expect(messages.map(mentionsSelfHarm)).toEqual([false, true]);
});

test('no harmless sentence excuses the sentence beside it', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...Object.values(WORRYING).flat()),
      fc.constantFrom(...Object.values(ORDINARY).flat()),
      (worrying, harmless) => {
        expect(mentionsSelfHarm(`${harmless}. ${worrying}`)).toBe(true);
        expect(mentionsSelfHarm(`${worrying}. ${harmless}`)).toBe(true);
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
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
