/** Indexed by surah number minus one; ten names per line. */
export const TURKISH_SURAH_NAMES = `
  Fâtiha, Bakara, Âl-i İmrân, Nisâ, Mâide, En'âm, A'râf, Enfâl, Tevbe, Yûnus,
  Hûd, Yûsuf, Ra'd, İbrâhîm, Hicr, Nahl, İsrâ, Kehf, Meryem, Tâhâ,
  Enbiyâ, Hac, Mü'minûn, Nûr, Furkân, Şuarâ, Neml, Kasas, Ankebût, Rûm,
  Lokmân, Secde, Ahzâb, Sebe', Fâtır, Yâsîn, Sâffât, Sâd, Zümer, Mü'min,
  Fussilet, Şûrâ, Zuhruf, Duhân, Câsiye, Ahkâf, Muhammed, Fetih, Hucurât, Kâf,
  Zâriyât, Tûr, Necm, Kamer, Rahmân, Vâkıa, Hadîd, Mücâdele, Haşr, Mümtehine,
  Saf, Cuma, Münâfikûn, Tegâbün, Talâk, Tahrîm, Mülk, Kalem, Hâkka, Meâric,
  Nûh, Cin, Müzzemmil, Müddessir, Kıyâmet, İnsân, Mürselât, Nebe, Nâziât, Abese,
  Tekvîr, İnfitâr, Mutaffifîn, İnşikâk, Bürûc, Târık, A'lâ, Gâşiye, Fecr, Beled,
  Şems, Leyl, Duhâ, İnşirâh, Tîn, Alak, Kadir, Beyyine, Zilzâl, Âdiyât,
  Kâria, Tekâsür, Asr, Hümeze, Fîl, Kureyş, Mâûn, Kevser, Kâfirûn, Nasr,
  Tebbet, İhlâs, Felak, Nâs`
  .split(',')
  .map(name => name.trim());
