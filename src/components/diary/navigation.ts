import { router } from 'expo-router';

import type { DiaryEntry } from '@/lib/diary/entry';

export function openEntryForm(params: { entryId?: string; date?: string } = {}) {
  router.push({ pathname: '/diary/entry', params });
}

export function openMatter({ matterId }: DiaryEntry) {
  router.push({ pathname: '/diary/matter', params: { matterId } });
}

export function openAdjournmentForm({ id }: DiaryEntry) {
  router.push({ pathname: '/diary/adjourn', params: { entryId: id } });
}

export function openCauseList(date: string) {
  router.push({ pathname: '/diary/week', params: { date } });
}
