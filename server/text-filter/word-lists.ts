// Adjustments to the lists of `obscenity` (English) and `naughty-words` (Spanish and French).
// A post has no declared language, so a word is rejected only if it is offensive in one language
// and ordinary in none.

function splitList(list: string): string[] {
  return list.trim().split(/,\s*/);
}

/** Entries of the libraries' lists that pass. */
export const ALLOWED_WORDS = new Set([
  // Scripture uses these.
  ...splitList(`ass, bastard, cock, piss, prick, whore, orgy, semen, asno, bastardo, infierno,
    maldito, martillo, orina, pervertido, prostituta, ramera, baiser, folle, gerbe, gueule, jouir`),
  // A prayer about illness, addiction or abuse needs these.
  ...splitList(`anal, anus, bestiality, ejaculate, incest, masturbate, orgasm, penis, porn, rape,
    sex, spastic, vagina, asesinato, drogas, esperma, haciendo el amor, heroína, nazi, pezón,
    racista, sádico, sexo, travesti, vulva, clitoris`),
  // Names and everyday words in one of the three languages.
  ...splitList(`abo, chink, cum, dick, hooker, negro, retard, scat, tit, caca, chupada, chupetón,
    concha, idiota, imbécil, maciza, pedo, pinche, pis, tía buena, trio, bander, bite, bitte,
    bourré, bourrée, chatte, con, cul, déconne, déconner, gerber, meuf, pédale, péter, pipi,
    ramoner, suce, tanche, tapette, trique`),
]);

/** Entries of the English list that also match inside a longer word. */
export const INFIX_WORDS = new Set(['bitch', 'fuck', 'nigger']);

/** Ordinary text that contains a match, in lower case and without accents or punctuation. */
export const EXEMPT_PHRASES = splitList(`shittah, shittim, shitrai, traffick, cuckow, niggard,
  then are you bastards, porque eres bastardo, feckless, booby, pussycat, pussyfoot, shiitake,
  spic and span, fagan, fagot, fukuoka, fukushima, pique niquer, not kill yourself,
  don t kill yourself, dont kill yourself`);

/** Words and phrases that the libraries' lists lack. */
export const REJECTED_WORDS = [
  ...splitList(`asshole, ass hole, asshat, asswipe, dumbass, fatass, jackass, kiss my ass, bullshit,
    dipshit, horseshit, batshit, cocksucker, dickhead, suck my dick, suck my cock, suck a dick,
    cumshot, tits, titties, piss off, screw you, retarded, libtard, spic, wetback, gook, raghead,
    towelhead, beaner, paki, shemale, heil hitler, kill yourself, kys`),
  ...splitList(`puto, putita, cabrona, cabronazo, pendeja, pendejada, joder, jódete, jodido, jodida,
    que te jodan, chinga, chingar, chingada, chingado, chíngate, culero, culera, mamón de mierda,
    malparido, malparida, hijueputa, hdp, hijo de perra, hija de perra, hijos de perra,
    conchetumadre, comemierda, mamaguevo, mamahuevo, pelotudo, pelotuda, me cago en, chúpamela,
    chúpame la, sudaca, negrata, ojalá te mueras`),
  ...splitList(`fdp, ta gueule, niquer, nique ton, enculer, encule, emmerde, salopard,
    pétasse, couillon, ducon, suce ma bite, lèche cul, tarlouze, tafiole, bougnoule, youpin,
    chinetoque, négresse, sale juif, sale arabe, sale noir, va crever`),
];

/** Words that pass by themselves, but are abuse after one of `openings`. */
export const DIRECTED_INSULTS = [
  {
    openings: splitList(`you, u, you are a, you are an, you re a, you re an, youre a, youre an,
      ur a, ur an, such a, stupid, dumb, dirty, filthy, ugly, fat, you little`),
    insults: splitList('bastard, chink, idiot, imbecile, moron, negro, retard, whore'),
  },
  {
    openings: splitList(`you are a, you are an, you re a, you re an, youre a, youre an, ur a, ur an,
      you stupid, you dumb, you fat, you little`),
    insults: splitList('ass, cock, dick, loser, prick'),
  },
  {
    openings: splitList(`eres un, eres una, eres, sos un, sos una, son unos, pedazo de, maldito,
      maldita, malditos, pinche, sucia, sucio, estúpida, estúpido, cállate`),
    insults: splitList(`bastardo, capullo, estúpida, estúpido, idiota, imbécil, perra, retrasado,
      subnormal, zorra`),
  },
  {
    openings: splitList(`sale, sales, espèce de, espèce d, bande de, bande d, gros, grosse, pauvre,
      t es un, t es une, tu es un, tu es une`),
    insults: splitList('abruti, bâtard, chienne, crétin, idiot, imbécile, tapette'),
  },
  {
    // Without "sale", because "sale con" is Spanish for "goes out with".
    openings: splitList('espèce de, bande de, gros, pauvre, petit, vieux, t es un, tu es un'),
    insults: splitList('con, cul'),
  },
];
