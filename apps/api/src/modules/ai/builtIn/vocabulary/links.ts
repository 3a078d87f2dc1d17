import { definePhrases } from '../text/PhraseTable';

/** Between a role and its company: "CEO of Palmline". */
export const COMPANY_LINKS_AFTER_ROLE = definePhrases(`
  at, @, of, for, with, from, over at, bei, beim, von, vom, der, des, im, am, an`);

/** After a profession, these lead to an employer only if a capital follows: "a bookkeeper for restaurants". */
export const CLIENTELE_LINKS = definePhrases('for, with');

/** Between a name and its company: "Noor from Cedarwave". */
export const COMPANY_LINKS_AFTER_NAME = definePhrases('from, of, @, at, von, vom, bei');

/** "She is at Cedarwave". After "met Noor", the same words lead to the location of the meeting. */
export const WORKPLACE_LINKS = definePhrases('at, with, for, @, bei, beim');

export const COMPANY_ARTICLES = definePhrases('the, der, dem, die, firma, a company|startup|firm called');

/** Between a company noun and its name: "a bakery called Krume". */
export const COMPANY_NAME_LINKS = definePhrases('called, named, is called, namens, heißt');

/** Between a role and its subject: "head of sales", "Fachanwalt für Arbeitsrecht". */
export const DEPARTMENT_LINKS = definePhrases('of, für');

/** The subject after these is part of the role, whatever it is. */
export const SPECIALITY_LINKS = definePhrases('head|professor of, für');

export const RESIDENCE_LINKS = definePhrases(
  'in, near, around, im raum, outside, outside|out|north|south of, bei, nahe, nähe von',
);
export const DESTINATION_LINKS = definePhrases('to, nach');
export const ORIGIN_LINKS = definePhrases('from, comes from, aus, kommt|kommen aus');
export const LOCATION_LINKS = definePhrases('in, near, over|back|up|down in, from, comes from, aus, kommt|kommen aus');

/** "lives in Leeds with his wife" says nothing about a family elsewhere. */
export const COMPANION_LINKS = definePhrases('with his|her|their, mit seiner|ihrer|seinem|ihrem|seinen|ihren');

/** These always separate the items of a list. "and" does so only before an article. */
export const LIST_SEPARATORS = definePhrases('+, plus, sowie, and also, und auch|außerdem');

/** Between "remind me" and the task itself. */
export const COMMITMENT_LINKS = definePhrases('to, that, daran, dran, dass, :');

/** After "call" or "phone", these report a meeting or a number instead of giving an instruction. */
export const MEETING_NOUN_LINKS = definePhrases('with, w/, mit, from, call, number, address');
