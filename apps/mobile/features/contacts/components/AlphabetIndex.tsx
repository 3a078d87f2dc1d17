import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent, type GestureResponderEvent } from 'react-native';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii, sizes, spacing } from '@/lib/theme/metrics';
import { playSelectionHaptic } from '@/ui/feedback/haptics';
import { AppText } from '@/ui/text/AppText';

import { SECTION_LETTERS } from '../model/alphabet';

export const ALPHABET_INDEX_WIDTH = 28;
const MAX_LETTER_HEIGHT = 18;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface AlphabetIndexProps {
  /** The letters that have a section, in order. */
  usedLetters: string[];
  onSelect(letter: string): void;
}

/** A finger scrubs along the letters. A screen reader steps through them as through a slider. */
export function AlphabetIndex({ usedLetters, onSelect }: AlphabetIndexProps): ReactElement {
  const { t } = useTranslation('contacts');
  const styles = useStyles();
  const [selectedLetter, setSelectedLetter] = useState(usedLetters[0]);
  const [isScrubbing, setIsScrubbing] = useState(false);
  const trackRef = useRef({ top: 0, height: 1 });

  function selectLetter(letter: string | undefined): void {
    if (!letter) return;
    setSelectedLetter(letter);
    playSelectionHaptic();
    onSelect(letter);
  }

  /** A letter without a section stands for the next one that has a section. */
  function findTouchedLetter({ nativeEvent }: GestureResponderEvent): string | undefined {
    const { top, height } = trackRef.current;
    const touchedIndex = Math.floor(((nativeEvent.pageY - top) / height) * SECTION_LETTERS.length);
    return usedLetters.find((letter) => SECTION_LETTERS.indexOf(letter) >= touchedIndex) ?? usedLetters.at(-1);
  }

  function startScrubbing(event: GestureResponderEvent): void {
    trackRef.current.top = event.nativeEvent.pageY - event.nativeEvent.locationY;
    setIsScrubbing(true);
    selectLetter(findTouchedLetter(event));
  }

  function continueScrubbing(event: GestureResponderEvent): void {
    const letter = findTouchedLetter(event);
    if (letter !== selectedLetter) selectLetter(letter);
  }

  function stepLetter({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    selectLetter(usedLetters[usedLetters.indexOf(selectedLetter ?? '') + step]);
  }

  return (
    <View style={styles.overlay}>
      {isScrubbing && (
        <View aria-hidden style={styles.bubble}>
          <AppText variant="name" tone="brandForeground" allowFontScaling={false}>
            {selectedLetter}
          </AppText>
        </View>
      )}
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('index')}
        aria-valuetext={selectedLetter}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={stepLetter}
        hitSlop={{ left: sizes.touchTarget - ALPHABET_INDEX_WIDTH }}
        onLayout={({ nativeEvent }) => {
          trackRef.current.height = nativeEvent.layout.height;
        }}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={startScrubbing}
        onResponderMove={continueScrubbing}
        onResponderRelease={() => setIsScrubbing(false)}
        onResponderTerminate={() => setIsScrubbing(false)}
        style={styles.track}
      >
        {SECTION_LETTERS.map((letter) => (
          <View key={letter} aria-hidden style={styles.letter}>
            <AppText variant="tiny" tone={usedLetters.includes(letter) ? 'brand' : 'border'} allowFontScaling={false}>
              {letter}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: {
    position: 'absolute',
    top: spacing.sm,
    right: 0,
    bottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxl,
    pointerEvents: 'box-none',
  },
  track: {
    width: ALPHABET_INDEX_WIDTH,
    height: '100%',
    maxHeight: MAX_LETTER_HEIGHT * SECTION_LETTERS.length,
    userSelect: 'none',
  },
  // The track must be the touch target, because `locationY` is relative to the target.
  letter: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  bubble: {
    width: sizes.avatar.large,
    height: sizes.avatar.large,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.brand,
  },
}));
