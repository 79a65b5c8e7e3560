import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Column, DiscardGuard, Screen, SubmitButton} from '@/shared/design-system';
import type {FormSubmission} from '../hooks/useEditorForm';

export const EDITOR_SKELETON_HEIGHTS = [76, 76, 76, 160];

interface EditorScreenProps {
  title: string;
  subtitle?: string;
  saveLabel: string;
  footnote?: string;
  form: FormSubmission;
  children: ReactNode;
}

export function EditorScreen(props: EditorScreenProps): ReactElement {
  const {title, subtitle, saveLabel, footnote, form, children} = props;
  const {t} = useTranslation('admin');
  const footer = (
    <SubmitButton
      label={saveLabel}
      error={form.error}
      isPending={form.isPending}
      footnote={form.hasVisibleErrors ? t('fixErrors') : footnote}
      onPress={form.submit}
    />
  );
  return (
    <Screen isPlain title={title} subtitle={subtitle} footer={footer}>
      <Column gap="lg">{children}</Column>
      <DiscardGuard hasUnsavedInput={form.isDirty} />
    </Screen>
  );
}
