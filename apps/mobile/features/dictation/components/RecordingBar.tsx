import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii, sizes, spacing } from '@/lib/theme/metrics';
import { PressTarget } from '@/ui/controls/PressTarget';
import { AppText } from '@/ui/text/AppText';

import type { Recording } from '../hooks/useDictation';

const BAR_WIDTH = 3;

function formatDuration(durationMs: number): string {
  const seconds = Math.floor(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function RecordingBar({ recording, onStop }: { recording: Recording; onStop(): void }): ReactElement {
  const { t } = useTranslation('dictation');
  const styles = useStyles();
  const [now, setNow] = useState(recording.startedAt);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  return (
    <View style={styles.bar}>
      <View style={styles.dot} />
      <AppText variant="secondary" style={styles.duration}>
        {formatDuration(now - recording.startedAt)}
      </AppText>
      <View aria-hidden style={styles.waveform}>
        {recording.levels.map((level, index) => (
          <View key={index} style={[styles.level, { height: BAR_WIDTH + level * sizes.icon.large }]} />
        ))}
      </View>
      <PressTarget aria-label={t('stop')} onPress={onStop} style={styles.stopButton}>
        <View style={styles.stopSquare} />
      </PressTarget>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingLeft: spacing.sm },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radii.full, backgroundColor: colors.destructive },
  duration: { fontVariant: ['tabular-nums'] },
  waveform: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: spacing.sm,
    overflow: 'hidden',
  },
  level: { width: BAR_WIDTH, borderRadius: radii.full, backgroundColor: colors.brand },
  stopButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.destructive,
  },
  stopSquare: {
    width: sizes.icon.tiny,
    height: sizes.icon.tiny,
    borderRadius: spacing.xxs,
    backgroundColor: colors.destructiveForeground,
  },
}));
