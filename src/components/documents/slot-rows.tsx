import FileUp from 'lucide-react-native/icons/file-up';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { DocumentSlot } from '@/api/generated';
import { describeDocument, DOCUMENT_TYPES, getDocumentPill } from '@/components/documents/document';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { Pill } from '@/components/ui/pill';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { TextLink } from '@/components/ui/text-link';
import { colors, spacing } from '@/constants/theme';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { DOCUMENT_LIMITS_LABEL } from '@/utils/file-limits';
import { joinParts } from '@/utils/text';

interface SlotStatusRowProps {
  slot: DocumentSlot;
  isOpening: boolean;
  onPress: () => void;
}

export function SlotStatusRow({ slot, isOpening, onPress }: SlotStatusRowProps) {
  const { label, icon } = DOCUMENT_TYPES[slot.type];
  const document = slot.rejectedDocument ?? slot.governingDocument;
  const isNarrow = useIsNarrow();
  const rowProps = { title: label, icon: isNarrow ? undefined : icon, hasChevron: false, onPress };

  if (!document) {
    return (
      <ListRow
        {...rowProps}
        subtitle={joinParts(slot.unitCode, DOCUMENT_LIMITS_LABEL)}
        tone="neutral"
        trailingLabel="Add"
        trailing={
          <Text variant="small" weight="semibold" color="success" style={styles.addLabel}>
            Add
          </Text>
        }
      />
    );
  }
  const pill = getDocumentPill(document);
  return (
    <ListRow
      {...rowProps}
      subtitle={joinParts(slot.unitCode, document.note || describeDocument(document))}
      subtitleLineCount={3}
      tone={pill.tone}
      trailingLabel={pill.label}
      trailing={
        isOpening ? (
          <ActivityIndicator aria-label="Opening" color={colors.success} />
        ) : (
          <Pill {...pill} />
        )
      }
    />
  );
}

export function UploadProgressRow({ label, progress }: { label: string; progress: number }) {
  return (
    <Row gap="md" style={styles.progressRow}>
      <IconTile icon={FileUp} />
      <Column gap="sm" isFlexible>
        <Text weight="semibold">{label}</Text>
        <ProgressBar label={`Sending ${label}`} progress={progress} />
      </Column>
      <Text variant="small" color="textSecondary">
        {Math.round(progress * 100)}%
      </Text>
    </Row>
  );
}

interface UploadFailureRowProps {
  label: string;
  message: string;
  onPress: () => void;
  /** Omitted when the same file would be refused again. */
  onRetry?: () => void;
}

export function UploadFailureRow({ label, message, onPress, onRetry }: UploadFailureRowProps) {
  return (
    <Row gap="md" role="alert">
      <Column isFlexible>
        <ListRow
          title={`${label} not sent`}
          subtitle={message}
          icon={FileUp}
          tone="danger"
          hasChevron={!onRetry}
          onPress={onPress}
        />
      </Column>
      {onRetry && (
        <TextLink label="Retry" accessibilityLabel={`Retry ${label}`} onPress={onRetry} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  addLabel: { flexShrink: 0 },
  progressRow: { paddingVertical: spacing.md },
});
