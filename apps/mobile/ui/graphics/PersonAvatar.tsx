import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { avatarTintsByScheme } from '@/lib/theme/colors';
import { radii, sizes } from '@/lib/theme/metrics';
import { useAppTheme } from '@/lib/theme/ThemeProvider';
import { AppText } from '@/ui/text/AppText';

const TEXT_VARIANTS = { small: 'tiny', medium: 'secondaryStrong', large: 'title', hero: 'name' } as const;

interface PersonAvatarProps {
  /** Selects the tint, so that a renamed person keeps their color. */
  id: string;
  name: string;
  size?: keyof typeof sizes.avatar;
}

function getInitials(name: string): string {
  const letters = name
    .normalize('NFC')
    .split(/\s+/)
    .flatMap((word) => word.match(/\p{L}/u) ?? []);
  return [letters[0], letters.slice(1).pop()].join('').toUpperCase();
}

function sumCharacterCodes(text: string): number {
  return [...text].reduce((sum, character) => sum + character.charCodeAt(0), 0);
}

export function PersonAvatar({ id, name, size = 'medium' }: PersonAvatarProps): ReactElement {
  const tints = avatarTintsByScheme[useAppTheme().colorScheme];
  const tint = tints[sumCharacterCodes(id) % tints.length] ?? tints[0];
  const diameter = sizes.avatar[size];
  const initials = getInitials(name);
  return (
    <View aria-hidden style={[styles.circle, { width: diameter, height: diameter, backgroundColor: tint.background }]}>
      {initials ? (
        <AppText variant={TEXT_VARIANTS[size]} allowFontScaling={false} style={{ color: tint.foreground }}>
          {initials}
        </AppText>
      ) : (
        <User size={diameter / 2} color={tint.foreground} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { borderRadius: radii.full, alignItems: 'center', justifyContent: 'center' },
});
