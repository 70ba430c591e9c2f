import { DATE_FORMAT, getNow } from '@/utils/dates';

/** A file for `chooseFiles` that the server reads as a complete PDF. */
export function buildPdf(name: string, sizeBytes = 1_000) {
  const trailer = '\n%%EOF\n';
  const content = '%PDF-1.7\n'.padEnd(sizeBytes - trailer.length) + trailer;
  return { name, mimeType: 'application/pdf', buffer: Buffer.from(content) };
}

export function getDateInYears(yearCount: number): string {
  return getNow().add(yearCount, 'years').format(DATE_FORMAT);
}
