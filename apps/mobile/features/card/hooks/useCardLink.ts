import type { OwnCard } from '@/lib/api/types';
import { useDevice } from '@/lib/device/DeviceContext';
import { useAppSelector } from '@/lib/store/hooks';

/** `label` is the URL without its scheme. */
export function useCardLink({ slug }: OwnCard): { url: string; label: string } {
  const { apiBaseUrl } = useDevice();
  // The API's address serves the same pages, and stands in until the server's features have loaded.
  const publicUrl = useAppSelector((state) => state.session.features?.publicUrl ?? apiBaseUrl);
  const url = `${publicUrl}/c/${slug}`;
  return { url, label: url.replace(/^https?:\/\//, '') };
}
