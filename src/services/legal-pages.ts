import { openBrowserAsync } from 'expo-web-browser';

import type { Language } from '@/lib/types';

import { API_URL } from './api/api';

export const LEGAL_PAGES = ['terms', 'privacy'] as const;

export function openLegalPage(page: (typeof LEGAL_PAGES)[number], language: Language): void {
  void openBrowserAsync(`${API_URL}/${page}?lang=${language}`);
}
