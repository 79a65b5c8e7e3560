import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDependencies} from '@/di';
import {Button} from '@/shared/design-system';

interface CopyButtonProps {
  text: string;
  label: string;
  accessibilityLabel?: string;
}

export function CopyButton({text, label, accessibilityLabel}: CopyButtonProps): ReactElement {
  const {t} = useTranslation('wallet');
  const {system} = useDependencies();
  const [isCopied, setIsCopied] = useState(false);
  return (
    <Button
      variant="text"
      icon={isCopied ? 'check' : 'content-copy'}
      label={label}
      accessibilityLabel={isCopied ? t('detail.copied') : accessibilityLabel}
      onPress={() => {
        system.copyText(text);
        setIsCopied(true);
      }}
    />
  );
}
