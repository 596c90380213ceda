import { usePlatform } from '@/core/context/platform-context';
import { useToast } from '@/core/toast/toast-context';

/** Returns a function that opens one of the server's legal pages in the in-app browser. */
export function useLegalPage(): (page: 'disclaimer' | 'terms') => void {
  const { apiBaseUrl, links } = usePlatform();
  const { showFailure } = useToast();
  return (page) => void links.openBrowser(`${apiBaseUrl}/legal/${page}`).orTee(showFailure);
}
