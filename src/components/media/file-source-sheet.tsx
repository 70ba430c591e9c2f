import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState } from 'react';
import { Linking } from 'react-native';

import type { LocalFile, PickResult } from '@/adapters/file-picker';
import { ActionSheet, type SheetAction } from '@/components/ui/action-sheet';
import { Banner } from '@/components/ui/banner';
import type { SheetControls } from '@/components/ui/sheet';
import { useAdapters } from '@/providers/adapters-context';
import { DOCUMENT_LIMITS_LABEL, findFileProblem, PDF_MIME_TYPE } from '@/utils/file-limits';

const DENIED_MESSAGE =
  'Fareej needs your permission to use the camera or your photos. Allow it in Settings, or choose a file instead.';
const UNREADABLE_MESSAGE = "We couldn't read that file. It may be empty or damaged.";

interface FileSourceSheetProps extends SheetControls {
  title: string;
  isPdfAllowed?: boolean;
  /** How many photos the gallery lets the user select. */
  maxCount?: number;
  /** Receives files that are within the limits, with photos converted to JPEG. */
  onPick: (files: LocalFile[]) => void;
  extraActions?: SheetAction[];
}

/** Offers the camera, the gallery and files. It reopens to explain a denial or a refused file. */
export function FileSourceSheet({
  title,
  isPdfAllowed = false,
  maxCount = 1,
  onPick,
  extraActions = [],
  isOpen,
  onClose,
}: FileSourceSheetProps) {
  const { filePicker, fileStore } = useAdapters();
  const [problem, setProblem] = useState<string | null>(null);
  const mimeTypes = isPdfAllowed ? ['image/*', PDF_MIME_TYPE] : ['image/*'];

  async function acceptResult(result: PickResult) {
    if (result === 'denied') return setProblem(DENIED_MESSAGE);
    for (const file of result) {
      const fileProblem = findFileProblem(file, await fileStore.getSize(file), isPdfAllowed);
      if (fileProblem) return setProblem(fileProblem);
    }
    if (result.length > 0) onPick(result);
  }

  function handlePick(pick: Promise<PickResult>) {
    pick.then(acceptResult).catch(() => setProblem(UNREADABLE_MESSAGE));
  }

  function closeSheet() {
    setProblem(null);
    onClose();
  }

  return (
    <ActionSheet
      isOpen={isOpen || problem !== null}
      title={title}
      subtitle={isPdfAllowed ? DOCUMENT_LIMITS_LABEL : undefined}
      onClose={closeSheet}
      actions={[
        { title: 'Take a photo', icon: Camera, onPress: () => handlePick(filePicker.takePhoto()) },
        {
          title: maxCount > 1 ? 'Choose photos' : 'Choose a photo',
          icon: ImageIcon,
          onPress: () => handlePick(filePicker.pickPhotos(maxCount)),
        },
        {
          title: 'Choose a file',
          icon: FolderOpen,
          onPress: () => handlePick(filePicker.pickFile(mimeTypes)),
        },
        ...extraActions,
      ]}
    >
      {problem === DENIED_MESSAGE ? (
        <Banner
          tone="warning"
          message={problem}
          action={{ label: 'Settings', onPress: () => void Linking.openSettings() }}
        />
      ) : (
        problem && <Banner tone="danger" message={problem} />
      )}
    </ActionSheet>
  );
}
