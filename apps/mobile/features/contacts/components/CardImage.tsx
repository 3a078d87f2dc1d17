import CloudOff from 'lucide-react-native/icons/cloud-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ImageAddress } from '@/lib/api/client';
import { spacing } from '@/lib/theme/metrics';
import { PillButton } from '@/ui/controls/PillButton';
import { Spinner } from '@/ui/feedback/Spinner';
import { LineIcon } from '@/ui/graphics/LineIcon';
import { ButtonRow } from '@/ui/layout/ButtonRow';
import { Card } from '@/ui/layout/Card';
import { AppText } from '@/ui/text/AppText';

import { useCardImage } from '../hooks/useCardImage';
import { CardImageView } from './CardImageView';

const PLACEHOLDER_MIN_HEIGHT = 200;

/** A contact's stored card image. For an image that is not saved yet, use `CardImageView`. */
export function CardImage({ onRemove, ...address }: ImageAddress & { onRemove(): void }): ReactElement {
  const { t } = useTranslation(['contacts', 'common']);
  const { image, retryLoad } = useCardImage(address);

  if (image.status === 'loaded') return <CardImageView uri={image.uri} onRemove={onRemove} />;
  return (
    <Card style={styles.placeholder}>
      {image.status === 'loading' ? (
        <Spinner label={t('cardImage.loading')} />
      ) : (
        <>
          <LineIcon icon={image.status === 'offline' ? CloudOff : ImageOff} size="large" />
          <AppText variant="secondary" tone="mutedForeground" align="center">
            {t(`cardImage.${image.status}`)}
          </AppText>
        </>
      )}
      {image.status === 'failed' && (
        <ButtonRow isCentered>
          <PillButton variant="tinted" label={t('common:retry')} onPress={retryLoad} />
          <PillButton variant="plain" label={t('common:remove')} onPress={onRemove} />
        </ButtonRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  placeholder: { minHeight: PLACEHOLDER_MIN_HEIGHT, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
});
