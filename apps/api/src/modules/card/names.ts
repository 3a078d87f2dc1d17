const HONORIFICS = /^(?:(?:prof|dr|med|mag|ing|dipl|mr|mrs|ms)(?:\.-?\s*|\s+))+(?=\S)/i;
const FAMILY_NAME_PARTICLE = /^(?:al|bin|da|de|del|della|den|der|di|dos|du|la|le|ten|ter|van|von|zu|zur)$/;

interface NameParts {
  honorificPrefix: string;
  givenName: string;
  familyName: string;
}

/** A single word counts as the given name. */
export function splitName(name: string): NameParts {
  const honorifics = HONORIFICS.exec(name)?.[0] ?? '';
  const words = name.slice(honorifics.length).split(/\s+/);
  const particleIndex = words.findIndex((word, index) => index > 0 && FAMILY_NAME_PARTICLE.test(word));
  const familyNameIndex = particleIndex === -1 ? Math.max(words.length - 1, 1) : particleIndex;

  return {
    honorificPrefix: honorifics.trim(),
    givenName: words.slice(0, familyNameIndex).join(' '),
    familyName: words.slice(familyNameIndex).join(' '),
  };
}
