import { router } from 'expo-router';

import type { VisitFormTarget } from '@/lib/visit-form';

export function openVisitForm(target: VisitFormTarget): void {
  router.push({ pathname: '/log-visit', params: { ...target } });
}
