import { useEffect, useEffectEvent, useState } from 'react';

import type { AiResponse, ExtractCaptureOutput } from '@/lib/ai/types';
import { useAiClient } from '@/lib/ai/useAiClient';
import { useLocale } from '@/lib/i18n/locale';
import type { Draft } from '@/lib/store/slices/outbox';

export type ExtractionState =
  | { status: 'pending' }
  | { status: 'failed'; error: unknown }
  | { status: 'skipped' }
  | ({ status: 'complete' } & AiResponse<ExtractCaptureOutput>);

interface Extraction {
  extraction: ExtractionState;
  retryExtraction(): void;
  /** An answer that arrives afterwards is ignored, so it cannot replace what the user types. */
  skipExtraction(): void;
}

export function useExtraction(
  draft: Draft,
  isManual: boolean,
  onExtracted: (output: ExtractCaptureOutput) => void,
): Extraction {
  const aiClient = useAiClient();
  const locale = useLocale();
  const [extraction, setExtraction] = useState<ExtractionState>({ status: isManual ? 'skipped' : 'pending' });
  const isPending = extraction.status === 'pending';

  const handleResponse = useEffectEvent((response: AiResponse<ExtractCaptureOutput>) => {
    onExtracted(response.output);
    setExtraction({ status: 'complete', ...response });
  });

  useEffect(() => {
    if (!isPending) return;
    let isCurrent = true;
    const { text, capturedAt, timeZone } = draft;
    aiClient.extractCapture({ text, capturedAt, timeZone, locale }).then(
      (response) => isCurrent && handleResponse(response),
      (error: unknown) => isCurrent && setExtraction({ status: 'failed', error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [aiClient, draft, isPending, locale]);

  return {
    extraction,
    retryExtraction: () => setExtraction({ status: 'pending' }),
    skipExtraction: () => setExtraction({ status: 'skipped' }),
  };
}
