import { API_BASE_URL } from '@/api/client';

export function buildMediaUrl(fileKey: string, { isThumbnail = false } = {}): string {
  return `${API_BASE_URL}/media/${fileKey}${isThumbnail ? '?thumbnail=true' : ''}`;
}
