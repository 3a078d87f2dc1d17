import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSave } from '@/features/sync/hooks/useSave';
import { RoundButton } from '@/ui/controls/RoundButton';
import { useActionMenu } from '@/ui/overlays/useActionMenu';
import { useConfirm } from '@/ui/overlays/useConfirm';

import { clearHistory } from '../model/history';

export function HistoryMenuButton(): ReactElement {
  const { t } = useTranslation(['assistant', 'common']);
  const showMenu = useActionMenu();
  const confirm = useConfirm();
  const save = useSave();

  async function openMenu(): Promise<void> {
    const label = t('clear.action');
    if (!(await showMenu({ actions: [{ value: 'clear', label, icon: Trash, isDestructive: true }] }))) return;
    const question = { title: t('clear.title'), message: t('clear.message'), confirmLabel: label, isDestructive: true };
    if (await confirm(question)) await save(clearHistory());
  }

  return <RoundButton icon={Ellipsis} label={t('common:moreActions')} onPress={openMenu} />;
}
