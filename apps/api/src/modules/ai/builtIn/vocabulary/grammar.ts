import { definePhrases } from '../text/PhraseTable';

export const INDEFINITE_ARTICLES = definePhrases(`
  a, an, some, someone, somebody, another, ein, eine, einen, einem, einer, ne, nen, nem, jemand, jemanden`);

export const DETERMINERS = definePhrases(`
  a, an, the, this, these, those, some, any, another, my, our, your, his, her, their, its
  der, die, das, den, dem, des, ein, eine, einen, einem, einer, eines, ne, nen, nem, dieser, diese, diesen, diesem
  mein, meine, meinen, meinem, meiner, sein, seine, seinen, seinem, seiner, ihre, ihren, ihrem, ihrer, unser, unsere
  unseren, unserem, unserer`);

export const PREPOSITIONS = definePhrases(`
  at, @, in, on, of, for, from, to, with, w/, by, about, via, near, over, after, before, during, through, into, as, re
  around, outside, until, since, without, regarding, behind
  an, am, auf, aus, bei, beim, bis, durch, für, im, ins, mit, nach, seit, über, von, vom, vor, zu, zum, zur, als
  wegen, wg., bzgl., ohne, nahe, unter, zwischen, während, neben`);

export const CONJUNCTIONS = definePhrases('and, or, but, plus, &, +, und, oder, aber, sowie');

export const AUXILIARIES = definePhrases(`
  is, are, am, was, were, be, been, being, has, have, had, will, would, do, gonna, 's, 're, 'm, 'd, 've, 'll
  ist, sind, bin, war, waren, hat, hab, habe, haben, hatte, wird, werde, wurde, würde, sei`);

export const COPULAS = definePhrases('is, ist');

export const NEGATIONS = definePhrases(`
  not, no, never, isnt, arent, wasnt, doesnt, dont, didnt, wont, cant, cannot, longer, stopped, done, finished, nobody
  nothing, neither, nicht, nie, nichts, kein, keine, keinen, keinem, keiner, niemand, niemanden`);

/** Words that carry no content at the edge of a clause. */
export const DISCOURSE_WORDS = definePhrases(`
  so, also, just, still, now, then, really, actually, basically, currently, urgently, desperately, actively, apparently
  okay, ok, oh, yeah, yes, well, anyway, like, maybe, probably, definitely, always, mostly, mainly, only, again, too
  please, pls, btw, right, alright, ideally, already, all, both, very, recently, however, though, either, personally
  ja, halt, eben, mal, noch, auch, jetzt, gerade, grad, dann, eigentlich, übrigens, außerdem, dringend, aktuell, derzeit
  momentan, gern, gerne, wohl, schon, bitte, unbedingt, einfach, nochmal, nochmals, einmal, sometime, wieder, genau, naja, na, nur, zudem
  immer, inzwischen, mittlerweile, leider, kurz, vielleicht, jedenfalls, nebenbei, zurzeit, händeringend, selbst, alle`);

/** Filler phrases whose words would otherwise start a clause. */
export const FILLER_PHRASES = definePhrases(`
  you know, i think|guess|believe, kind|sort of, by the way, at the moment, as well, right now, these days
  at the latest, notiz an mich, kurze notiz, glaub|glaube|denke ich, ich glaub|glaube`);

export const OBJECT_PRONOUNS = definePhrases('him, her, them, ihn, ihm, ihr, ihnen, sie');

/** As the object of a verb, these name the owner: "she will call me". */
export const OWNER_OBJECTS = definePhrases('me, us, mir, mich, uns');

/** A role after one of these is someone else's: "my dentist", "her assistant". */
export const POSSESSIVES = definePhrases(
  'my, our, his, her, sein, seine, seinen, ihre, ihren, mein, meine, meinen, meinem, meiner',
);

export const OTHER_PRONOUNS = definePhrases(`
  i, we, you, he, she, they, it, that, one, myself, anything, everything, ich, wir, er, es, sich, etwas, dort, there`);

/** Spoken German puts these before a name: "mit dem Florian". */
export const NAME_ARTICLES = definePhrases('der, die, den, dem');

/** Inside a need, these open a description of the thing that is sought or offered. */
export const RELATIVE_PRONOUNS = definePhrases('who, that, which, where, der, die, das, welcher, welche, wo');

/** A speaker's self-correction: "in Leeds, no sorry, in York". */
export const CORRECTIONS = definePhrases(`
  sorry, no sorry|wait|actually, i mean, or rather, nein, nee, quatsch, ich meine, beziehungsweise`);
