import { useEffect, useState } from 'react';

import type { ImageAddress } from '@/lib/api/client';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import { selectIsOnline } from '@/lib/store/selectors';

import { loadCardImage } from '../model/cardImage';

type CardImageState = { status: 'loading' | 'offline' | 'failed' } | { status: 'loaded'; uri: string };

/** Loads again when the connection returns. */
export function useCardImage({ contactId, fileName }: ImageAddress): { image: CardImageState; retryLoad(): void } {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);
  const [image, setImage] = useState<CardImageState>({ status: 'loading' });
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    dispatch(loadCardImage({ contactId, fileName })).then(
      (uri) => isCurrent && setImage(uri ? { status: 'loaded', uri } : { status: 'offline' }),
      () => isCurrent && setImage({ status: 'failed' }),
    );
    return () => {
      isCurrent = false;
    };
  }, [dispatch, contactId, fileName, isOnline, retryCount]);

  function retryLoad(): void {
    setImage({ status: 'loading' });
    setRetryCount(retryCount + 1);
  }

  return { image: image.status === 'offline' && isOnline ? { status: 'loading' } : image, retryLoad };
}
