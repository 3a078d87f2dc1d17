import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { LineIcon } from '@/ui/graphics/LineIcon';
import { Row } from '@/ui/lists/Row';

export function AddRow({ label, onPress }: { label: string; onPress(): void }): ReactElement {
  return <Row leading={<LineIcon icon={Plus} tone="brand" />} title={label} tone="brand" onPress={onPress} />;
}
