import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDependencies, type PickedImage} from '@/di';
import {Column, ErrorNotice, InlineNotice, ListRow, Sheet} from '@/shared/design-system';
import {useAction} from '@/shared/firebase';
import {findImageProblem} from '../data/pickedImages';

interface ImageSourceSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Receives an image that passed the size and type checks. It is not uploaded. */
  onPick: (image: PickedImage) => void;
}

/**
 * Offers the camera and the gallery. It stays open under the system picker, because iOS dismisses
 * a picker together with the modal that presented it.
 */
export function ImageSourceSheet({isOpen, onClose, onPick}: ImageSourceSheetProps): ReactElement {
  const {t} = useTranslation(['images', 'common', 'errors']);
  const {imagePicker, system} = useDependencies();
  const [problem, setProblem] = useState<{text: string; needsSettings?: boolean} | null>(null);

  function closeSheet(): void {
    setProblem(null);
    onClose();
  }

  const pick = useAction(async (source: 'camera' | 'gallery') => {
    setProblem(null);
    const result = await imagePicker.pick(source);
    if (result.status === 'picked') {
      const errorCode = findImageProblem(result.image);
      if (errorCode === null) {
        onPick(result.image);
        closeSheet();
      } else {
        setProblem({text: t(`errors:${errorCode}`)});
      }
    } else if (result.status !== 'cancelled') {
      const needsSettings = result.status === 'permissionDenied';
      setProblem({text: t(`${result.status}.${source}`), needsSettings});
    }
  });
  const settingsAction = {label: t('common:openSettings'), onPress: system.openSettings};

  return (
    <Sheet isOpen={isOpen} title={t('source.title')} onClose={closeSheet}>
      <ErrorNotice error={pick.error} />
      {problem && (
        <InlineNotice
          tone="red"
          text={problem.text}
          action={problem.needsSettings ? settingsAction : undefined}
        />
      )}
      <Column>
        <ListRow
          icon="camera-outline"
          tone="green"
          title={t('source.camera')}
          onPress={() => pick.run('camera')}
        />
        <ListRow
          icon="image-outline"
          tone="blue"
          title={t('source.gallery')}
          onPress={() => pick.run('gallery')}
        />
      </Column>
    </Sheet>
  );
}
