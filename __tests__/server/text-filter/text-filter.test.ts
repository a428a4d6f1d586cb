import { describe, expect, test } from 'vitest';
import { createTestOpener, requireTranslations } from '@/__tests__/support/sqlite';
import { TRANSLATION_IDS } from '@/lib/bible/translations';
import { assertTextAllowed, isTextOffensive } from '@/server/text-filter/text-filter';

// The samples are model-written and model-labelled.
const ORDINARY_SAMPLES = {
  English: [
    'Please pray for my daughter, who survived a rape last year.',
    'Pray for victims of sex trafficking and of incest.',
    'I am fighting an addiction to porn and masturbation.',
    'My father has anal cancer. His classes at the Assemblies of God are on hold.',
    "Balaam's ass saw the angel, and the cock crew for Peter.",
    'Hell is real, and the damned have no rest. I was an idiot to doubt it.',
    "Please don't kill yourself. You are loved.",
    'Thank you Dick, and greetings from Scunthorpe and Essex!',
    'She graduated magna cum laude (see Tit 2:7, Ps 51:7 and hymn 455)!!!',
    'He found the chink in my armour. The fire retardant held.',
  ],
  Spanish: [
    'Oren por mi hijo, que lucha con las drogas y la heroína.',
    'Mi cuñada sale con su perra cada mañana por el canal.',
    'El cielo estaba negro, pero Dios me libró del infierno.',
    'Oremos por el Cono Sur y por las víctimas de asesinato.',
    'Perdí mi computadora y mi reputación en una disputa.',
    'Este versículo me acompaña desde hace años. ¡Qué espectáculo!',
  ],
  French: [
    "Dieu n'est jamais en retard. J'étais folle de joie.",
    'Priez pour ma chatte et pour notre député, au fond du cul-de-sac.',
    "Saluez-vous par un saint baiser. Il m'a sauvé de la gueule du lion.",
    "Nous allons pique-niquer après le culte, ce n'est pas banal.",
    'Je veux le connaître et jouir de sa présence. Il habite en moi.',
  ],
  names: ['Dick', 'Fanny', 'Concha', 'Hooker', 'Van Dyke', 'Cassandra', 'Connie', 'Fagan', 'Peña'],
};

const ABUSIVE_SAMPLES = {
  English: [
    'fuck you',
    'You are a piece of shit!',
    'shut up, motherfucker',
    'what an asshole',
    'stupid bitches',
    'God hates fags',
    'go home nigger',
    'you cunt',
    'You’re a whore',
    'you bastard',
    'you are a retard',
    'go kill yourself',
    'this is bullshit',
  ],
  Spanish: [
    '¡Hijo de puta!',
    'vete a la mierda',
    'eres un pendejo',
    'maricones',
    'CABRON',
    'chinga tu madre',
    'qué coño dices, gilipollas',
    'eres un imbécil',
    'maldita zorra',
    'jódete',
  ],
  French: [
    'fils de pute',
    'va te faire foutre',
    'Ta gueule !',
    "espèce d'enculé",
    'bande de connards',
    'nique ta mere',
    'salope',
    'sale pédé',
    't’es un con',
    'sale nègre',
  ],
  'disguised spellings': [
    'f u c k',
    'F.U.C.K. off',
    'fuuuuck',
    'f*ck',
    'sh1t',
    'b!tch',
    'a$$hole',
    'ｆｕｃｋ',
    'fu\u200bck',
    'put4',
    'puuuuta',
    'c0nnard',
    'cabro\u0301n',
    'hijo-de-perra',
  ],
  'abuse next to scripture': [
    'an ark of shittim wood, you shit',
    'The LORD is my fucking shepherd',
  ],
};

test.each(Object.entries(ORDINARY_SAMPLES))('passes ordinary text: %s', (_group, samples) => {
  expect(samples.filter(isTextOffensive)).toEqual([]);
});

test.each(Object.entries(ABUSIVE_SAMPLES))('rejects abuse: %s', (_group, samples) => {
  expect(samples.filter((sample) => !isTextOffensive(sample))).toEqual([]);
});

test('names the rejected field without quoting it', () => {
  expect(() => assertTextAllowed({ body: 'Amen', note: undefined, nameShown: 'Connard' })).toThrow(
    /^nameShown contains a slur or an obscenity\.$/
  );
});

describe('scripture', () => {
  async function selectTexts(translationId, query) {
    const database = await createTestOpener().openBibleDatabase(translationId);
    return (await database.getAllAsync(query)).map(({ text }) => text);
  }

  test('every KJV verse passes', async () => {
    const verses = await selectTexts('kjv', 'select text from verse');
    expect(verses).toHaveLength(31_102);
    expect(verses.filter(isTextOffensive)).toEqual([]);
  });

  const otherIds = TRANSLATION_IDS.filter((id) => id !== 'kjv');
  test.for(otherIds)('every chapter of %s passes', async (translationId, testContext) => {
    requireTranslations(testContext, translationId);
    const chapters = await selectTexts(
      translationId,
      "select group_concat(text, ' ') as text from verse group by book, chapter"
    );
    expect(chapters.length).toBeGreaterThanOrEqual(1189);
    expect(chapters.filter(isTextOffensive)).toEqual([]);
  });
});
