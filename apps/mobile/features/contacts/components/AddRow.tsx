import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { LineIcon } from '@/ui/graphics/LineIcon';
import { Row } from '@/ui/lists/Row';

interface AddRowProps {
  label: string;
  hint?: string;
  onPress(): void;
}

export function AddRow({ label, hint, onPress }: AddRowProps): ReactElement {
  return (
    <Row leading={<LineIcon icon={Plus} tone="brand" />} title={label} subtitle={hint} tone="brand" onPress={onPress} />
  );
}
