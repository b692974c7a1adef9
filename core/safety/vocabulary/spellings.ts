/**
 * Dialect words and chat spellings, under the word that the phrases use for them.
 * They are replaced in every message, so none may fold into a word that another language's
 * phrases need, as "gunna" would into the Malay "guna".
 */
export const SPELLINGS: Record<string, string> = {
  myself: 'myslf meself mysel myslef mysef masel maself mahself mysen myselg',
  gonna: 'finna gonnae gon bouta boutta tryna',
  wanna: 'wna wannae wanne',
  want: 'wnt wnat',
  dont: 'dnt ion dinnae dinny',
  cant: 'cannae cnt',
  life: 'lyf lyfe lfie',

  aku: 'aq ak ku saya sy sya gue gw gua hamba ana kite kamek kmk kawe ambo den beta sa abdi kulo',
  tak: 'idak indak ndk ora mboten teu nggk',
  tanak: 'tokse takmau takmo takmboh emoh embung gamao',
  nak: 'maok mauk mao ondak nio andak handak hndk mboh',
  ingin: 'inginnya pengennya kepengen kepingin kepengin teringin hayang hoyong',
  aja: 'je jer ja jak jah aje saja sahaja aj ajalah jela jelah ajah wae ae sj',
  lagi: 'lg lgi agik lai deui maneh',
  dah: 'dh doh',
  hidup: 'idup hdp hdup iduik hiduik idop hidop urip hirup',
  hidupku: 'idupku hdpku uripku',
  mati: 'mti maot paeh pejah matek',
  sendiri: 'sndiri sndri sndr sendri dewe dhewe sorangan',
  sengaja: 'sngaja sgaja sengaje sngja sengojo',

  kendimi: 'kendmi kndmi gendimi kendumi özümü',
  kendime: 'kendme kndme gendime kendume özüme',
  istiyorum: 'istiyrum istirem isteyrum istiyem istiyirem',
  istemiyorum: 'istemiyrum istemirem istemeyrum istemiyem istemiyirem',
  artık: 'artk gayrı gari',

  اقتل: 'ئتل اءتل اجتل اگتل',
  ماعاد: 'ماعاش مبقتش مابقتش مابقيت',
};
